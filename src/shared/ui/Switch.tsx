import { I18nManager, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { radii, sizes } from '@/shared/theme/layout';
import { durationsMs, useMotionStyle } from '@/shared/theme/motion';
import { createStylesHook } from '@/shared/theme/ThemeProvider';

import { Touchable } from './Touchable';

const THUMB_OFFSET = I18nManager.isRTL ? -20 : 20;

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps) {
  const styles = useStyles();
  const slideStyle = useMotionStyle(animations.slide);
  const positionStyle = { transform: [{ translateX: isOn ? THUMB_OFFSET : 0 }] };

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, positionStyle, slideStyle]} />
      </View>
    </Touchable>
  );
}

const animations = css.create({
  slide: { transitionProperty: 'transform', transitionDuration: durationsMs.short },
});

const useStyles = createStylesHook((colors) => ({
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  track: { width: 50, padding: 2, borderRadius: radii.full, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: radii.full, backgroundColor: colors.onPrimary },
}));
