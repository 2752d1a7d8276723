import { cubicBezier, useReducedMotion } from 'react-native-reanimated';

// Reanimated's CSS animations are preferred to shared values: they cost less to mount, and run no
// JavaScript per frame.

export const durationsMs = { short: 160, medium: 320, long: 900 } as const;

/** A damped spring that overshoots once. */
export const springEasing = cubicBezier(0.34, 1.56, 0.64, 1);

/** Returns the CSS `animationStyle`, or undefined if Reduce Motion was on at launch. */
export function useMotionStyle<T>(animationStyle: T): T | undefined {
  return useReducedMotion() ? undefined : animationStyle;
}
