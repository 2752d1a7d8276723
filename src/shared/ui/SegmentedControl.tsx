import { Platform, View } from 'react-native';

import { playSelectionHaptic } from '@/shared/haptics';
import { radii, shadows, sizes } from '@/shared/theme/layout';
import { createStylesHook } from '@/shared/theme/ThemeProvider';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<T> {
  label: string;
  segments: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

export function SegmentedControl<T extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<T>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            // iOS has no trait for a tab.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            aria-label={segment.label}
            aria-selected={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(segment.value);
            }}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="chip"
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
                numberOfLines={1}
              >
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { flexGrow: 1, flexShrink: 1, height: sizes.touchTarget, paddingVertical: 4 },
  thumb: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.small },
  selectedThumb: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.control },
}));
