import { radii, sizes } from '@/shared/theme/layout';
import { createStylesHook } from '@/shared/theme/ThemeProvider';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ValueButtonProps {
  /** Names the value for screen readers. */
  label: string;
  valueText: string;
  onPress: () => void;
  /** De-emphasizes a value that is not in effect. */
  isInactive?: boolean;
  isLarge?: boolean;
}

/** Shows a setting's value and opens its editor. */
export function ValueButton({ label, valueText, onPress, isInactive, isLarge }: ValueButtonProps) {
  const styles = useStyles();
  const activeVariant = isLarge ? 'display' : 'label';
  return (
    <Touchable
      aria-label={`${label}, ${valueText}`}
      onPress={() => onPress()}
      style={[styles.button, !isInactive && styles.filled, isLarge && styles.large]}
    >
      <Text
        variant={isInactive ? 'body' : activeVariant}
        color={isInactive ? 'textSecondary' : 'text'}
        maxFontSizeMultiplier={1.5}
      >
        {valueText}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 12,
    borderRadius: radii.small,
  },
  large: { minHeight: 64, paddingHorizontal: 24, borderRadius: radii.control },
  filled: { backgroundColor: colors.surfaceMuted },
}));
