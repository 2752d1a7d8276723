import { StyleSheet } from 'react-native';

import { sizes } from '@/shared/theme/layout';

import { Text, type TextProps } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps extends Pick<TextProps, 'variant' | 'color'> {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  onPress: () => void;
}

/** A compact inline action with a full-size touch target. */
export function TextLink({
  label,
  accessibilityLabel,
  onPress,
  variant = 'captionMedium',
  color = 'primary',
}: TextLinkProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={styles.link}
    >
      <Text variant={variant} color={color} maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
