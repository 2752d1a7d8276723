import { StyleSheet } from 'react-native';

import { findNextStep } from '@/domain/steps';
import { useSteps } from '@/features/tasks/stepQueries';
import { useSetMainTask } from '@/features/tasks/taskQueries';
import type { Task } from '@/repositories/tasks';
import { formatMinutes } from '@/shared/format/counts';
import { Button } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';

import { CardHeader } from './CardHeader';

export function ContinueOffer({ task }: { task: Task }) {
  const nextStep = findNextStep(useSteps(task.id));
  const setMainTask = useSetMainTask();

  return (
    <>
      <CardHeader label="Where you left off" />
      <Text role="heading" variant="title">
        {task.title}
      </Text>
      <Text color="textSecondary" style={styles.nextStep}>
        {nextStep
          ? `Next: ${nextStep.title} · ${formatMinutes(nextStep.minutes)}`
          : 'It’s here whenever you’re ready.'}
      </Text>
      <Button label="Continue today" onPress={() => setMainTask(task.id)} />
      <Text variant="caption" color="textSecondary" isCentered style={styles.alternative}>
        or start something else
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  nextStep: { marginTop: 4, marginBottom: 14 },
  alternative: { marginTop: 14 },
});
