import Animated, { css } from 'react-native-reanimated';

import { radii } from '@/shared/theme/layout';
import { durationsMs, useMotionStyle } from '@/shared/theme/motion';
import { createStylesHook } from '@/shared/theme/ThemeProvider';
import { Text } from '@/shared/ui/Text';

/** Rises beside the balance and fades out, once, on mount. */
export function CoinGain({ amount }: { amount: number }) {
  const styles = useStyles();
  const riseStyle = useMotionStyle(animations.rise);
  return (
    <Animated.View aria-hidden style={[styles.badge, riseStyle]}>
      <Text variant="captionMedium" color="accent" allowFontScaling={false}>
        +{amount}
      </Text>
    </Animated.View>
  );
}

const animations = css.create({
  rise: {
    animationName: {
      from: { opacity: 0, transform: [{ translateY: 16 }] },
      '15%, 75%': { opacity: 1 },
      to: { opacity: 0, transform: [{ translateY: -10 }] },
    },
    animationDuration: durationsMs.long,
    animationTimingFunction: 'ease-out',
  },
});

const useStyles = createStylesHook((colors) => ({
  badge: {
    position: 'absolute',
    start: -38,
    width: 32,
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: radii.full,
    backgroundColor: colors.accentSoft,
    opacity: 0,
    pointerEvents: 'none',
  },
}));
