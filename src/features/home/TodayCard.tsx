import { StyleSheet } from 'react-native';

import type { LocalDate } from '@/domain/dates';
import { useMainTask } from '@/features/tasks/taskQueries';
import { radii, shadows, sizes } from '@/shared/theme/layout';
import { Card } from '@/shared/ui/Card';

import { MainTask } from './MainTask';
import { MainTaskPrompt } from './MainTaskPrompt';

export function TodayCard({ today }: { today: LocalDate }) {
  const task = useMainTask(today);
  return (
    <Card style={styles.card}>
      {task ? <MainTask key={task.id} task={task} /> : <MainTaskPrompt today={today} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: sizes.gutter,
    paddingVertical: 8,
    borderRadius: radii.heroCard,
    boxShadow: shadows.card,
  },
});
