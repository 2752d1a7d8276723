import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { findNextStep } from '@/domain/steps';
import { NoStepsPrompt } from '@/features/tasks/NoStepsPrompt';
import { StepProgress, TASK_DONE_MESSAGE } from '@/features/tasks/StepProgress';
import { useSteps } from '@/features/tasks/stepQueries';
import type { Task } from '@/repositories/tasks';
import { sizes } from '@/shared/theme/layout';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { CardHeader } from './CardHeader';
import { MainTaskTitle } from './MainTaskTitle';
import { StepCheckRow } from './StepCheckRow';

/** The card's content while today has a main task. */
export function MainTask({ task }: { task: Task }) {
  const steps = useSteps(task.id);
  const isDone = task.status === 'done';
  const hasSteps = steps.length > 0;
  const nextStep = isDone ? undefined : findNextStep(steps);

  return (
    <>
      <CardHeader label="Today’s one thing" />
      <MainTaskTitle task={task} isEmphasized={!isDone && hasSteps && !nextStep} />
      {hasSteps && (
        <>
          <View style={styles.progress}>
            <StepProgress steps={steps} isTaskDone={isDone} />
          </View>
          {steps.map((step) => (
            <StepCheckRow key={step.id} step={step} isNext={step === nextStep} />
          ))}
          {!isDone && <AddStepRow taskId={task.id} />}
        </>
      )}
      {!hasSteps && !isDone && <NoStepsPrompt taskId={task.id} illustrationHeight={110} />}
      {!hasSteps && isDone && (
        <Text variant="captionMedium" color="primary" style={styles.doneMessage}>
          {TASK_DONE_MESSAGE}
        </Text>
      )}
    </>
  );
}

function AddStepRow({ taskId }: { taskId: number }) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label="Add step"
      onPress={() => navigation.navigate('AddStep', { taskId })}
      style={styles.addStep}
    >
      <Icon name="plus" color="textSecondary" />
      <Text variant="captionMedium" color="textSecondary">
        Add step
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: 8, marginBottom: 4 },
  addStep: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 17,
    minHeight: sizes.touchTarget,
    paddingStart: 5,
  },
  doneMessage: { marginStart: 42, marginBottom: 12 },
});
