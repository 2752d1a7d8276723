import { clampToRange, type NumberRange } from './range';
import { STEP_TITLE_RULE, type StepDraft } from './steps';
import { truncateText } from './text';

export const SPLIT_TIMEOUT_MS = 20_000;

const STEP_COUNT_RANGE: NumberRange = { min: 3, max: 8 };
const MINUTES_RANGE: NumberRange = { min: 5, max: 15 };

/** Fits `proposedSteps` to the split's limits. Returns null when too few steps remain. */
export function normalizeSteps(proposedSteps: readonly StepDraft[]): StepDraft[] | null {
  const steps = proposedSteps
    .map((step) => ({
      title: truncateText(step.title, STEP_TITLE_RULE),
      minutes: clampToRange(Math.round(step.minutes), MINUTES_RANGE),
    }))
    .filter((step) => step.title !== '')
    .slice(0, STEP_COUNT_RANGE.max);
  return steps.length >= STEP_COUNT_RANGE.min ? steps : null;
}
