import { StyleSheet } from 'react-native';

import type { ColorName } from '@/shared/theme/colors';
import { radii, sizes } from '@/shared/theme/layout';
import { useTheme } from '@/shared/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'soft' | 'danger' | 'text' | 'dangerText';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  soft: { foreground: 'primary', background: 'primarySoft' },
  danger: { foreground: 'onPrimary', background: 'danger' },
  text: { foreground: 'primary' },
  dangerText: { foreground: 'danger' },
};

const DISABLED_COLORS = { foreground: 'textSecondary', background: 'surfaceMuted' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, isDisabled }: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
      ]}
    >
      {icon && <Icon name={icon} color={foreground} />}
      <Text
        variant="label"
        color={foreground}
        isCentered
        maxFontSizeMultiplier={1.7}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  filled: { minHeight: sizes.button, borderRadius: radii.control },
  label: { flexShrink: 1 },
});
