import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { isLongTitle } from '@/features/tasks/isLongTitle';
import { useCompleteTask, useReopenTask } from '@/features/tasks/taskQueries';
import type { Task } from '@/repositories/tasks';
import { playSuccessHaptic } from '@/shared/haptics';
import { useOptimisticCheck } from '@/shared/hooks/useOptimisticCheck';
import { radii } from '@/shared/theme/layout';
import { createStylesHook } from '@/shared/theme/ThemeProvider';
import { CheckCircle } from '@/shared/ui/CheckCircle';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

export function MainTaskTitle({ task, isEmphasized }: { task: Task; isEmphasized: boolean }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const completeTask = useCompleteTask();
  const reopenTask = useReopenTask();
  const toggleTask = task.status === 'done' ? reopenTask : completeTask;
  const { isChecked, toggleCheck } = useOptimisticCheck(
    task.status === 'done',
    (now) => toggleTask(task.id, now),
    playSuccessHaptic,
  );

  return (
    <View style={[styles.row, isEmphasized && styles.emphasized]}>
      <Touchable
        role="checkbox"
        aria-label={task.title}
        aria-checked={isChecked}
        onPress={toggleCheck}
        style={styles.checkbox}
      >
        <CheckCircle size={30} isChecked={isChecked} isEmphasized={isEmphasized} />
      </Touchable>
      <Touchable
        aria-label={`Open ${task.title}`}
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        style={styles.link}
      >
        <Text
          variant={isLongTitle(task.title) ? 'heading' : 'title'}
          isStruck={isChecked}
          style={styles.title}
        >
          {task.title}
        </Text>
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="textSecondary" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', marginTop: -4, marginHorizontal: -10, borderRadius: radii.control },
  emphasized: { backgroundColor: colors.primarySoft },
  checkbox: { paddingStart: 10, paddingEnd: 12, paddingVertical: 8 },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingEnd: 10,
    paddingVertical: 8,
  },
  title: { flex: 1 },
  chevron: { alignSelf: 'flex-start', marginTop: 5 },
}));
