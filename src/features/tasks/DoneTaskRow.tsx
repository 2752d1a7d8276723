import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { Task } from '@/repositories/tasks';
import { CheckCircle } from '@/shared/ui/CheckCircle';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

/** A completed task, struck through. It opens the task's detail. */
export function DoneTaskRow({ task, caption }: { task: Task; caption?: string }) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`Done: ${task.title}${caption ? `, ${caption}` : ''}`}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      style={styles.row}
    >
      <CheckCircle isChecked />
      <Text isStruck style={styles.title}>
        {task.title}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 14 },
  title: { flex: 1 },
});
