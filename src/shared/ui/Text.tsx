import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/shared/theme/colors';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { type TextVariant, typography } from '@/shared/theme/typography';

/** Large variants stop scaling before a single word outgrows a narrow screen. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.2,
  display: 1.4,
  title: 1.6,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Marks a completed item: struck through, in the secondary color. */
  isStruck?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isStruck,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[
        typography[variant],
        { color: isStruck ? colors.textSecondary : colors[color] },
        isCentered && styles.centered,
        isStruck && styles.struck,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  struck: { textDecorationLine: 'line-through' },
});
