import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { type Mood, MOODS } from '@/domain/reflection';
import { playSelectionHaptic } from '@/shared/haptics';
import { radii, sizes } from '@/shared/theme/layout';
import { createStylesHook } from '@/shared/theme/ThemeProvider';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { MOOD_LABELS } from './labels';
import { MoodFace } from './MoodFace';

const MAX_FACE_SIZE = 66;
/** The distance from a face to the outer edge of its selection ring. */
const RING_OFFSET = 6;

interface MoodPickerProps {
  value: Mood | null;
  onChange: (mood: Mood) => void;
}

export function MoodPicker({ value, onChange }: MoodPickerProps) {
  const styles = useStyles();
  const { width: screenWidth } = useSafeAreaFrame();
  const optionWidth = (screenWidth - 2 * (sizes.gutter - RING_OFFSET)) / MOODS.length;
  const faceSize = Math.min(MAX_FACE_SIZE, Math.floor(optionWidth) - 2 * RING_OFFSET);

  return (
    <View role="radiogroup" aria-label="Mood" style={styles.row}>
      {MOODS.map((mood) => {
        const isSelected = mood === value;
        return (
          <Touchable
            key={mood}
            role="radio"
            aria-label={MOOD_LABELS[mood]}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(mood);
            }}
            style={styles.option}
          >
            <View
              style={[styles.ring, isSelected ? styles.selected : value !== null && styles.dimmed]}
            >
              <MoodFace mood={mood} size={faceSize} />
            </View>
            <Text
              variant={isSelected ? 'captionMedium' : 'caption'}
              color={isSelected ? 'primary' : 'textSecondary'}
              maxFontSizeMultiplier={1.4}
            >
              {MOOD_LABELS[mood]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -RING_OFFSET,
    marginVertical: 6,
  },
  option: { alignItems: 'center', gap: 4 },
  ring: {
    padding: RING_OFFSET / 2,
    borderWidth: RING_OFFSET / 2,
    borderColor: colors.background,
    borderRadius: radii.full,
  },
  selected: { borderColor: colors.primary },
  dimmed: { opacity: 0.65 },
}));
