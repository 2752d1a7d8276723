import { type ReactNode, useId } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { durationsMs, springEasing, useMotionStyle } from '@/shared/theme/motion';

import { isTapThrough, type Tap } from './isTapThrough';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

let lastTap: Tap | null = null;

/**
 * The base of every control. It shrinks while pressed, or dims under Reduce Motion, and ignores a
 * tap-through.
 */
export function Touchable({ style, onPress, ...props }: TouchableProps) {
  const pressStyle = useMotionStyle(pressStyles.scale) ?? pressStyles.opacity;
  const controlId = useId();

  const handlePress = (event: GestureResponderEvent) => {
    if (registerTap(controlId, event)) onPress?.(event);
  };

  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPress={handlePress}
      style={[style, !props.disabled && pressStyle]}
    />
  );
}

/** Returns whether the tap counts. */
function registerTap(
  controlId: string,
  { timeStamp, nativeEvent }: GestureResponderEvent,
): boolean {
  const tap = { controlId, timestampMs: timeStamp, x: nativeEvent.pageX, y: nativeEvent.pageY };
  if (lastTap && isTapThrough(tap, lastTap)) return false;
  lastTap = tap;
  return true;
}

const pressStyles = css.create({
  opacity: { opacity: { default: 1, ':active': 0.6 } },
  scale: {
    transform: { default: [{ scale: 1 }], ':active': [{ scale: 0.97 }] },
    transitionProperty: 'transform',
    transitionDuration: durationsMs.medium,
    transitionTimingFunction: springEasing,
  },
});
