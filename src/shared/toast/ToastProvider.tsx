import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext } from '@/shared/hooks/useRequiredContext';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

export interface Toast {
  message: string;
  icon?: ReactNode;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

type ShowToast = (toast: Toast | null) => void;

const CurrentToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

/** Holds the current toast. The `ToastOutlet` of the focused screen or sheet renders it. */
export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

/** Returns a function that replaces the current toast. Passing null hides it. */
export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}

export function useCurrentToast(): Toast | null {
  return use(CurrentToastContext);
}
