import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  css,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs, useMotionStyle } from '@/shared/theme/motion';

const RISE_TIMING = { duration: durationsMs.short, easing: Easing.out(Easing.quad) };
const FALL_TIMING = { duration: durationsMs.short, easing: Easing.in(Easing.quad) };

interface FigureMotionProps extends PropsWithChildren {
  idleAnimation: keyof typeof idleAnimations;
  /** Each new value but null starts a hop. */
  hopId: number | null;
  hopHeight: number;
}

/** Fills its parent, and loops `idleAnimation` while the screen is focused. */
export function FigureMotion({ idleAnimation, hopId, hopHeight, children }: FigureMotionProps) {
  const isFocused = useIsFocused();
  const idleStyle = useMotionStyle(idleAnimations[idleAnimation]);
  const hopFraction = useSharedValue(0);
  const hopStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -hopFraction.get() * hopHeight }],
  }));

  useEffect(() => {
    if (hopId === null) return;
    hopFraction.set(
      withSequence(
        withTiming(1, RISE_TIMING),
        withTiming(0, FALL_TIMING),
        withTiming(0.4, RISE_TIMING),
        withTiming(0, FALL_TIMING),
      ),
    );
  }, [hopId, hopFraction]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, hopStyle]}>
      <Animated.View style={[styles.body, isFocused && idleStyle]}>{children}</Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, transformOrigin: '50% 88%' },
});

const LOOP = {
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

const buildTilt = (degrees: number) => ({ transform: [{ rotate: `${degrees}deg` }] });

const idleAnimations = css.create({
  sway: {
    ...LOOP,
    animationDuration: 3600,
    animationName: { from: buildTilt(-2), '50%': buildTilt(2), to: buildTilt(-2) },
  },
  wobble: {
    ...LOOP,
    animationDuration: 2800,
    animationName: {
      from: buildTilt(0),
      '8%': buildTilt(-7),
      '18%': buildTilt(6),
      '27%': buildTilt(-4),
      '35%': buildTilt(2),
      '42%': buildTilt(0),
      to: buildTilt(0),
    },
  },
  breathe: {
    ...LOOP,
    animationDuration: 2400,
    animationDirection: 'alternate',
    animationName: { from: { transform: [{ scaleY: 1 }] }, to: { transform: [{ scaleY: 1.03 }] } },
  },
});
