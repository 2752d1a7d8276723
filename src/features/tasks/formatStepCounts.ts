import { formatCount } from '@/shared/format/counts';

/** "1 of 4 steps" */
export function formatStepCounts(doneStepCount: number, stepCount: number): string {
  return stepCount === 0 ? 'No steps yet' : `${doneStepCount} of ${formatCount(stepCount, 'step')}`;
}
