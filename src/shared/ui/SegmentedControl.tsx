import { Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { playSelectionHaptic } from '@/shared/haptics';
import { radii, shadows, sizes } from '@/shared/theme/layout';
import { createStylesHook } from '@/shared/theme/ThemeProvider';

import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_FONT_SCALE = 1.3;
/** With less of the screen's width per segment, each is sized by its label. */
const MIN_EQUAL_WIDTH = 88;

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
  const { width } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  const hasEqualWidths =
    width / segments.length >= MIN_EQUAL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);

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
            style={[styles.segment, hasEqualWidths && styles.equalSegment]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="chip"
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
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
  equalSegment: { flexBasis: 0 },
  thumb: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.small },
  selectedThumb: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.control },
}));
