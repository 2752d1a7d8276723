import { StyleSheet, View } from 'react-native';

import { sumMinutes } from '@/domain/steps';
import type { Step } from '@/repositories/steps';
import { formatMinutes } from '@/shared/format/counts';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';

import { formatStepCounts } from './formatStepCounts';

interface StepProgressProps {
  /** Must not be empty. */
  steps: readonly Step[];
  isTaskDone: boolean;
}

export const TASK_DONE_MESSAGE = 'Done. That’s enough for today.';

/** A larger total discourages more than it informs. */
const MAX_SHOWN_MINUTES = 120;

export function StepProgress({ steps, isTaskDone }: StepProgressProps) {
  const undoneSteps = steps.filter((step) => !step.done);
  const doneStepCount = steps.length - undoneSteps.length;
  const remainingMinutes = sumMinutes(undoneSteps);

  return (
    <View style={styles.container}>
      <ProgressBar label="Steps done" fraction={doneStepCount / steps.length} />
      <View style={styles.captions}>
        <Text variant="caption" color="textSecondary">
          {formatStepCounts(doneStepCount, steps.length)}
        </Text>
        {isTaskDone || undoneSteps.length === 0 ? (
          <Text variant="captionMedium" color="primary">
            {isTaskDone ? TASK_DONE_MESSAGE : 'Ready to check off'}
          </Text>
        ) : (
          <Text variant="caption" color="textSecondary">
            {remainingMinutes > MAX_SHOWN_MINUTES
              ? 'One at a time'
              : `${formatMinutes(remainingMinutes)} to go`}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
