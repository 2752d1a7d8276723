import Animated, { css } from 'react-native-reanimated';

import { radii } from '@/shared/theme/layout';
import { durationsMs, useMotionStyle } from '@/shared/theme/motion';
import { createStylesHook } from '@/shared/theme/ThemeProvider';

export function Spinner({ label }: { label: string }) {
  const styles = useStyles();
  const rotationStyle = useMotionStyle(animations.rotation);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.ring, rotationStyle]}
    />
  );
}

const animations = css.create({
  rotation: {
    animationName: {
      from: { transform: [{ rotate: '0deg' }] },
      to: { transform: [{ rotate: '360deg' }] },
    },
    animationDuration: durationsMs.long,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
  },
});

const useStyles = createStylesHook((colors) => ({
  ring: {
    width: 24,
    height: 24,
    borderWidth: 3,
    borderColor: colors.primarySoft,
    borderTopColor: colors.primary,
    borderRadius: radii.full,
  },
}));
