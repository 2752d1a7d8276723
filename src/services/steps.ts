import type { Database } from '@/db/database';
import { STEP_TITLE_RULE, type StepDraft } from '@/domain/steps';
import { requireValidText } from '@/domain/text';
import {
  findStep,
  getStep,
  insertSteps,
  listSteps,
  shiftStepPositions,
  type Step,
  updateStep,
} from '@/repositories/steps';
import { findTask } from '@/repositories/tasks';

import { grantAward, reverseAward } from './ledger';

interface AppendStepsInput {
  taskId: number;
  drafts: readonly StepDraft[];
  source: Step['source'];
}

interface StepMove {
  id: number;
  /** The step's new index among the steps of its task. It is clamped to their range. */
  index: number;
}

interface StepEdit extends StepDraft {
  id: number;
  /** Without an index, the step keeps its position. */
  index?: number;
}

export function appendSteps(db: Database, { taskId, drafts, source }: AppendStepsInput): void {
  db.transaction((tx) => {
    const lastPosition = listSteps(tx, taskId).at(-1)?.position ?? -1;
    const newSteps = drafts.map((draft, index) => ({
      taskId,
      source,
      title: requireValidText(draft.title, STEP_TITLE_RULE),
      minutes: draft.minutes,
      position: lastPosition + 1 + index,
    }));
    insertSteps(tx, newSteps);
  });
}

export function editStep(db: Database, { id, index, title, minutes }: StepEdit): void {
  db.transaction((tx) => {
    updateStep(tx, id, { title: requireValidText(title, STEP_TITLE_RULE), minutes });
    if (index !== undefined) moveStep(tx, { id, index });
  });
}

/** Checks an undone step and grants its award, or unchecks a done step and reverses its award. */
export function toggleStep(db: Database, stepId: number, now: Date): void {
  db.transaction((tx) => {
    const step = findStep(tx, stepId);
    if (!step) return;
    if (step.done) {
      updateStep(tx, stepId, { done: false, doneAt: null });
      reverseAward(tx, 'step', stepId, now);
    } else {
      updateStep(tx, stepId, { done: true, doneAt: now });
      grantAward(tx, 'step', stepId, now);
    }
  });
}

export function moveStep(db: Database, { id, index }: StepMove): void {
  db.transaction((tx) => {
    const movedStep = getStep(tx, id);
    const steps = listSteps(tx, movedStep.taskId).filter((step) => step.id !== id);
    steps.splice(Math.max(0, index), 0, movedStep);
    steps.forEach((step, position) => updateStep(tx, step.id, { position }));
  });
}

/**
 * Reinserts a deleted step at its former position, unless its task is deleted too. The step keeps
 * its id, so its award can still be reversed.
 */
export function restoreStep(db: Database, step: Step): void {
  db.transaction((tx) => {
    if (findStep(tx, step.id) || !findTask(tx, step.taskId)) return;
    shiftStepPositions(tx, step.taskId, step.position);
    insertSteps(tx, [step]);
  });
}
