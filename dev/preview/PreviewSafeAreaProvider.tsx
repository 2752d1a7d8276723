import type { PropsWithChildren } from 'react';
import { useSyncExternalStore } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const MIN_NOTCHED_PHONE_HEIGHT = 700;
const NOTCHED_PHONE_INSETS = { top: 47, bottom: 26, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

function subscribeToResize(onResize: () => void) {
  window.addEventListener('resize', onResize);
  return () => window.removeEventListener('resize', onResize);
}

/** Reports the preview's frame as the screen, with the insets of a phone of that size. */
export function PreviewSafeAreaProvider({ children }: PropsWithChildren) {
  const width = useSyncExternalStore(subscribeToResize, () => document.body.clientWidth);
  const height = useSyncExternalStore(subscribeToResize, () => document.body.clientHeight);
  const isFramed = width < window.innerWidth;
  const insets =
    isFramed || height >= MIN_NOTCHED_PHONE_HEIGHT ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS;

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
