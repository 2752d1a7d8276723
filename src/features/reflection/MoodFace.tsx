import { StyleSheet, View } from 'react-native';

import type { Mood } from '@/domain/reflection';
import { moodColors } from '@/shared/theme/colors';
import { radii } from '@/shared/theme/layout';
import { Icon, type IconName } from '@/shared/ui/Icon';

const MOOD_ICONS: Record<Mood, IconName> = {
  1: 'sentiment-very-dissatisfied',
  2: 'sentiment-dissatisfied',
  3: 'sentiment-neutral',
  4: 'sentiment-satisfied-alt',
  5: 'sentiment-very-satisfied',
};

const ICON_SCALE = 2 / 3;

/** A decorative face. The control that contains it provides the accessible label. */
export function MoodFace({ mood, size }: { mood: Mood; size: number }) {
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: moodColors[mood] }]}>
      <Icon name={MOOD_ICONS[mood]} size={Math.round(size * ICON_SCALE)} color="moodFace" />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
