import type { ReactNode } from 'react';

import { radii, sizes } from '@/shared/theme/layout';
import { createStylesHook } from '@/shared/theme/ThemeProvider';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  detail?: string;
  leading?: ReactNode;
  isSelected?: boolean;
}

export function Chip({ label, detail, leading, isSelected, ...props }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.chip, Boolean(leading) && styles.withLeading, isSelected && styles.selected]}
    >
      {leading}
      <Text variant="chip" color={isSelected ? 'primary' : 'text'} style={styles.label}>
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.detail}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingStart: 16,
    paddingEnd: 16,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.heroCard,
    backgroundColor: colors.surface,
  },
  withLeading: { paddingStart: 11, paddingEnd: 13 },
  selected: { borderColor: colors.primarySoft, backgroundColor: colors.primarySoft },
  detail: { flexShrink: 0 },
  label: { flexShrink: 1 },
}));
