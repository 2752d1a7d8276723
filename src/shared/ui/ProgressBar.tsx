import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { sizes } from '@/shared/theme/layout';
import { durationsMs } from '@/shared/theme/motion';
import { useTheme } from '@/shared/theme/ThemeProvider';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

interface ProgressBarProps {
  label: string;
  /** The filled part, from 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = useDerivedValue(() =>
    withTiming(fraction * 100, { duration: durationsMs.medium }),
  );
  const fillProps = useAnimatedProps(() => ({ width: `${percent.get()}%` }));
  const shapeProps = { height: sizes.bar, rx: sizes.bar / 2 };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.bar}
    >
      <Svg width="100%" height={sizes.bar}>
        <Rect {...shapeProps} width="100%" fill={colors.border} />
        <AnimatedRect {...shapeProps} animatedProps={fillProps} fill={colors.primary} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: sizes.bar },
});
