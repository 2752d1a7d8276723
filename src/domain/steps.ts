import type { NumberRange } from './range';
import type { TextRule } from './text';

export const STEP_TITLE_RULE: TextRule = { fieldName: 'step title', maxGraphemeCount: 60 };
export const STEP_MINUTES_RANGE: NumberRange = { min: 1, max: 60 };
export const DEFAULT_STEP_MINUTES = 10;

/** The editable part of a step. */
export interface StepDraft {
  title: string;
  minutes: number;
}

export function sumMinutes(steps: readonly { minutes: number }[]): number {
  return steps.reduce((total, step) => total + step.minutes, 0);
}

/** Returns the first undone step of `steps`, which must be in position order. */
export function findNextStep<T extends { done: boolean }>(steps: readonly T[]): T | undefined {
  return steps.find((step) => !step.done);
}

/** Returns the next duration in `direction`: by 1 up to 5 minutes, then by multiples of 5. */
export function getAdjacentMinutes(minutes: number, direction: -1 | 1): number {
  if (minutes + direction <= 5) return minutes + direction;
  const round = direction === 1 ? Math.ceil : Math.floor;
  return round((minutes + direction) / 5) * 5;
}
