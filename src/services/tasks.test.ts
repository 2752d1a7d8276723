import { FAKE_STEPS } from '@dev/fakes/FakeTaskSplitter';
import { seedTask } from '@dev/sampleData/tasks';
import { createTestDatabase } from '@dev/testing/createTestDatabase';

import { coinEvents } from '@/db/schema';
import { getProfile } from '@/repositories/profile';
import { listSteps } from '@/repositories/steps';
import { deleteTask, getTask } from '@/repositories/tasks';

import { completeTask, createMainTask, reopenTask } from './tasks';

const now = new Date('2027-01-08T23:30');
let db, executor, taskId;

beforeEach(async () => {
  ({ db, executor } = await createTestDatabase());
  taskId = seedTask(db, { steps: FAKE_STEPS }, now);
});

describe('createMainTask', () => {
  test('unmarks the previous main task and leaves it open', () => {
    createMainTask(db, 'Call the dentist', now);

    expect(getTask(db, taskId)).toMatchObject({ status: 'open', mainForDate: null });
  });

  test('rejects a title of 81 graphemes', () => {
    expect(() => createMainTask(db, 'a'.repeat(81), now)).toThrow('task title has 81 graphemes');
  });
});

describe('completeTask', () => {
  test('stores the local completion date', () => {
    completeTask(db, taskId, now);

    expect(getTask(db, taskId)).toMatchObject({ status: 'done', doneDate: '2027-01-08' });
  });

  test('awards 5 coins once when called twice', () => {
    completeTask(db, taskId, now);
    completeTask(db, taskId, now);

    expect(getProfile(db).coins).toBe(5);
  });

  test('leaves undone steps undone', () => {
    completeTask(db, taskId, now);

    expect(listSteps(db, taskId).map((step) => step.done)).toEqual([false, false, false, false]);
  });

  test('rolls back when the coin event cannot be written', () => {
    executor.failurePattern = /insert into "coin_events"/;

    expect(() => completeTask(db, taskId, now)).toThrow('disk is full');
    expect(getTask(db, taskId).status).toBe('open');
  });
});

test('reopenTask appends the inverse of the award', () => {
  completeTask(db, taskId, now);

  reopenTask(db, taskId, now);

  expect(db.select().from(coinEvents).all()).toMatchObject([{ amount: 5 }, { amount: -5 }]);
});

describe('deleteTask', () => {
  test('deletes the steps', () => {
    deleteTask(db, taskId);

    expect(listSteps(db, taskId)).toEqual([]);
  });

  test('keeps the coin events', () => {
    completeTask(db, taskId, now);

    deleteTask(db, taskId);

    expect(db.select().from(coinEvents).all()).toMatchObject([{ amount: 5, reason: 'task' }]);
  });
});
