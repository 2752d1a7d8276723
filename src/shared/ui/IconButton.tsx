import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '@/shared/theme/colors';
import { radii, sizes } from '@/shared/theme/layout';
import { useTheme } from '@/shared/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  iconSize?: number;
  color?: ColorName;
  backgroundColor?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  iconSize,
  color,
  backgroundColor,
  isDisabled,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        backgroundColor && { backgroundColor: colors[backgroundColor] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
  disabled: { opacity: 0.35 },
});
