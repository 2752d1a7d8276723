import { useState } from 'react';
import { View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { radii } from '@/shared/theme/layout';
import { durationsMs, springEasing, useMotionStyle } from '@/shared/theme/motion';
import { createStylesHook } from '@/shared/theme/ThemeProvider';

import { Icon } from './Icon';

interface CheckCircleProps {
  isChecked: boolean;
  isEmphasized?: boolean;
  size?: number;
}

/** The visual part of a checkbox. The control that contains it provides the role and the state. */
export function CheckCircle({ isChecked, isEmphasized, size = 24 }: CheckCircleProps) {
  const styles = useStyles();
  const checkStyle = useMotionStyle(animations.check);
  const [wasUnchecked, setWasUnchecked] = useState(!isChecked);
  if (!isChecked && !wasUnchecked) setWasUnchecked(true);
  const sizeStyle = { width: size, height: size };

  if (!isChecked)
    return <View style={[styles.circle, sizeStyle, isEmphasized && styles.emphasized]} />;
  return (
    <Animated.View style={[styles.circle, sizeStyle, styles.checked, wasUnchecked && checkStyle]}>
      <Icon name="check" size={Math.round(size * 0.6)} color="onPrimary" />
    </Animated.View>
  );
}

const animations = css.create({
  check: {
    animationName: { from: { transform: [{ scale: 0.5 }] }, to: { transform: [{ scale: 1 }] } },
    animationDuration: durationsMs.medium,
    animationTimingFunction: springEasing,
  },
});

const useStyles = createStylesHook((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radii.full,
  },
  emphasized: { borderColor: colors.primary, backgroundColor: colors.surface },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
