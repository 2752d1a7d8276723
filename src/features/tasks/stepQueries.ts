import { deleteStep, getStep, listSteps, type Step } from '@/repositories/steps';
import { appendSteps, editStep, moveStep, restoreStep, toggleStep } from '@/services/steps';
import { AWARD_RESOURCES } from '@/shared/data/queryClient';
import { useDatabaseMutation } from '@/shared/data/useDatabaseMutation';
import { useDatabaseQuery } from '@/shared/data/useDatabaseQuery';
import { useDatabaseSnapshot } from '@/shared/data/useDatabaseSnapshot';
import { useOptimisticCheck } from '@/shared/hooks/useOptimisticCheck';
import { useShowToast } from '@/shared/toast/ToastProvider';

export function useSteps(taskId: number) {
  return useDatabaseQuery(['steps', 'byTask', taskId], (db) => listSteps(db, taskId));
}

export function useStepSnapshot(stepId: number) {
  return useDatabaseSnapshot((db) => {
    const step = getStep(db, stepId);
    const steps = listSteps(db, step.taskId);
    return { step, index: steps.findIndex(({ id }) => id === stepId), stepCount: steps.length };
  });
}

export function useAppendSteps() {
  return useDatabaseMutation(appendSteps, { invalidates: ['steps'], isSingleUse: true });
}

export function useEditStep() {
  return useDatabaseMutation(editStep, { invalidates: ['steps'], isSingleUse: true });
}

export function useMoveStep() {
  return useDatabaseMutation(moveStep, { invalidates: ['steps'] });
}

export function useStepCheck(step: Step) {
  const toggleStepById = useDatabaseMutation(toggleStep, {
    invalidates: ['steps', ...AWARD_RESOURCES],
  });
  return useOptimisticCheck(step.done, (now) => toggleStepById(step.id, now));
}

/** Returns a mutation that deletes a step and offers to undo it. */
export function useDeleteStep() {
  const showToast = useShowToast();
  const deleteStepById = useDatabaseMutation(deleteStep, { invalidates: ['steps'] });
  const restoreDeletedStep = useDatabaseMutation(restoreStep, { invalidates: ['steps'] });
  return (step: Step) => {
    const isDeleted = deleteStepById(step.id);
    if (isDeleted) {
      showToast({
        message: 'Step deleted',
        action: { label: 'Undo', onPress: () => restoreDeletedStep(step) },
      });
    }
    return isDeleted;
  };
}
