import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { countDaysBetween, type LocalDate } from '@/domain/dates';
import type { Reflection } from '@/domain/reflection';
import { MOOD_LABELS, TAG_LABELS } from '@/features/reflection/labels';
import { MoodFace } from '@/features/reflection/MoodFace';
import { formatDate, formatRelativeDate } from '@/shared/format/dates';
import { sizes } from '@/shared/theme/layout';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

/** The no-break space keeps the dot from starting a line. */
const LABEL_SEPARATOR = '\u00a0· ';

interface ReflectionRowProps {
  reflection: Reflection;
  today: LocalDate;
}

/** A reflection under the heading of its month. It opens the reflection for editing. */
export function ReflectionRow({
  reflection: { date, mood, tags, note },
  today,
}: ReflectionRowProps) {
  const navigation = useNavigation();
  const title =
    countDaysBetween(date, today) <= 1
      ? formatRelativeDate(date, today)
      : formatDate(date, 'EEEE d');
  const labels = [MOOD_LABELS[mood], ...tags.map((tag) => TAG_LABELS[tag])];

  return (
    <Touchable
      aria-label={[title, ...labels, note].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Reflection', { date })}
      style={styles.row}
    >
      <MoodFace mood={mood} size={sizes.touchTarget} />
      <View style={styles.texts}>
        <Text variant="bodyMedium">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {labels.join(LABEL_SEPARATOR)}
        </Text>
        {note !== null && <Text style={styles.note}>{note}</Text>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 16 },
  texts: { flex: 1 },
  note: { marginTop: 6 },
});
