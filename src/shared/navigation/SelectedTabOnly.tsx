import { useNavigationState, useRoute } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

/**
 * Unmounts `children` while another tab is selected, so that a write there reruns none of their
 * queries. Unlike focus, the selection lasts under a stack screen, which keeps scroll positions.
 */
export function SelectedTabOnly({ children }: PropsWithChildren) {
  const { key } = useRoute();
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  return isSelected ? children : null;
}
