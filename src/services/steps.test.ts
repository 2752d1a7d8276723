import { seedTask } from '@dev/sampleData/tasks';
import { createTestDatabase } from '@dev/testing/createTestDatabase';

import { getProfile } from '@/repositories/profile';
import { deleteStep, listSteps } from '@/repositories/steps';
import { deleteTask } from '@/repositories/tasks';

import { appendSteps, moveStep, restoreStep, toggleStep } from './steps';

const now = new Date('2027-01-08T09:00');
let db, taskId, stepA, stepB, stepC;

const listTitles = () => listSteps(db, taskId).map((step) => step.title);

beforeEach(async () => {
  ({ db } = await createTestDatabase());
  const steps = ['A', 'B', 'C'].map((title) => ({ title, minutes: 5 }));
  taskId = seedTask(db, { steps, doneStepCount: 1 }, now);
  [stepA, stepB, stepC] = listSteps(db, taskId);
});

test('appendSteps adds after the last step when earlier steps were deleted', () => {
  deleteStep(db, stepA.id);
  deleteStep(db, stepB.id);

  appendSteps(db, { taskId, drafts: [{ title: 'D', minutes: 5 }], source: 'manual' });

  expect(listTitles()).toEqual(['C', 'D']);
});

test('toggleStep keeps the position of a checked step', () => {
  toggleStep(db, stepC.id, now);

  expect(listTitles()).toEqual(['A', 'B', 'C']);
});

test('moveStep moves a step to the given index', () => {
  moveStep(db, { id: stepC.id, index: 0 });

  expect(listTitles()).toEqual(['C', 'A', 'B']);
});

describe('restoreStep', () => {
  test('reinserts the step at its former position', () => {
    deleteStep(db, stepB.id);

    restoreStep(db, stepB);

    expect(listTitles()).toEqual(['A', 'B', 'C']);
  });

  test('keeps the award of a done step reversible', () => {
    deleteStep(db, stepA.id);
    restoreStep(db, stepA);

    toggleStep(db, stepA.id, now);

    expect(getProfile(db).ledgerSum).toBe(0);
  });

  test('does nothing after the task is deleted', () => {
    deleteTask(db, taskId);

    restoreStep(db, stepA);

    expect(listTitles()).toEqual([]);
  });
});
