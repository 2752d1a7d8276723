import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '@/domain/dates';
import type { Habit, HabitWithLog } from '@/repositories/habits';
import { useFormatTime } from '@/shared/format/useFormatTime';
import { useOptimisticCheck } from '@/shared/hooks/useOptimisticCheck';
import { CheckCircle } from '@/shared/ui/CheckCircle';
import { Chip } from '@/shared/ui/Chip';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { TextLink } from '@/shared/ui/TextLink';

import { formatAmount } from './formatAmount';
import { useHabitsWithLog, useToggleHabit } from './queries';

/** Home's habit section. */
export function HabitChips({ today }: { today: LocalDate }) {
  const navigation = useNavigation();
  const habitsWithLog = useHabitsWithLog(today);
  const formatTime = useFormatTime();

  const formatGoal = (habit: Habit) => {
    if (habit.targetTime) return formatTime(habit.targetTime);
    return habit.unitType === 'count' ? `${habit.minAmount}×` : formatAmount(habit);
  };

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          Small habits
        </Text>
        <TextLink
          label="See all"
          accessibilityLabel="See all habits"
          onPress={() => navigation.navigate('Habits')}
        />
      </View>
      <View style={styles.chips}>
        {habitsWithLog.map(({ habit, log }) => (
          <HabitChip key={habit.id} habit={habit} log={log} goalText={formatGoal(habit)} />
        ))}
        {habitsWithLog.length === 0 && (
          <Chip
            label="Add a small habit"
            leading={<Icon name="plus" color="primary" />}
            onPress={() => navigation.navigate('HabitEditor')}
          />
        )}
      </View>
    </View>
  );
}

interface HabitChipProps extends HabitWithLog {
  goalText: string;
}

function HabitChip({ habit, log, goalText }: HabitChipProps) {
  const toggleHabit = useToggleHabit();
  const { isChecked, toggleCheck } = useOptimisticCheck(log !== null, (now) =>
    toggleHabit(habit.id, now),
  );
  const detail = log?.onTime ? 'on time' : goalText;

  return (
    <Chip
      role="checkbox"
      aria-label={`${habit.name}, ${detail}`}
      aria-checked={isChecked}
      label={habit.name}
      detail={detail}
      leading={<CheckCircle size={20} isChecked={isChecked} />}
      isSelected={isChecked}
      onPress={toggleCheck}
    />
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -3, paddingHorizontal: 4 },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
