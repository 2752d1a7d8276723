import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '@/domain/dates';
import { DoneTaskRow } from '@/features/tasks/DoneTaskRow';
import { useTasksDoneOn } from '@/features/tasks/taskQueries';
import { Text } from '@/shared/ui/Text';

/** Lists the tasks completed today, except the one that the card shows. */
export function TasksDoneToday({ today }: { today: LocalDate }) {
  const tasks = useTasksDoneOn(today).filter((task) => task.mainForDate !== today);
  if (tasks.length === 0) return null;

  return (
    <View style={styles.list}>
      <Text role="heading" variant="heading">
        Done today
      </Text>
      {tasks.map((task) => (
        <DoneTaskRow key={task.id} task={task} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 4, paddingTop: 8 },
});
