import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { Habit } from '@/repositories/habits';
import { Card } from '@/shared/ui/Card';
import { DividedList } from '@/shared/ui/DividedList';
import { ListRow } from '@/shared/ui/ListRow';
import { SectionLabel } from '@/shared/ui/SectionLabel';
import { TextLink } from '@/shared/ui/TextLink';

import { useRestoreHabit } from './queries';

export function ArchivedHabits({ habits }: { habits: readonly Habit[] }) {
  const navigation = useNavigation();
  const restoreHabit = useRestoreHabit();
  if (habits.length === 0) return null;

  return (
    <>
      <SectionLabel>Archived</SectionLabel>
      <Card>
        <DividedList>
          {habits.map(({ id, name }) => (
            <View key={id} style={styles.row}>
              <View style={styles.name}>
                <ListRow
                  icon="archive"
                  title={name}
                  onPress={() => navigation.navigate('HabitEditor', { habitId: id })}
                />
              </View>
              <TextLink
                label="Restore"
                accessibilityLabel={`Restore ${name}`}
                onPress={() => restoreHabit(id)}
              />
            </View>
          ))}
        </DividedList>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { flex: 1 },
});
