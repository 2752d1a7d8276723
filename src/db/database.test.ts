import { FAKE_STEPS } from '@dev/fakes/FakeTaskSplitter';
import { seedTask } from '@dev/sampleData/tasks';
import { createTestDatabase } from '@dev/testing/createTestDatabase';

import { listSteps } from '@/repositories/steps';
import { getTask, updateTask } from '@/repositories/tasks';

import { openDatabase } from './database';
import bundledMigrations from './migrations/migrations';

function appendMigration(statements) {
  const { journal, migrations } = bundledMigrations;
  const index = journal.entries.length;
  const entry = {
    idx: index,
    when: journal.entries.at(-1).when + 1,
    tag: 'test',
    breakpoints: true,
  };
  return {
    journal: { ...journal, entries: [...journal.entries, entry] },
    migrations: {
      ...migrations,
      [`m${String(index).padStart(4, '0')}`]: statements.join('--> statement-breakpoint'),
    },
  };
}

let db, executor, taskId;

beforeEach(async () => {
  ({ db, executor } = await createTestDatabase());
  taskId = seedTask(db, { steps: FAKE_STEPS }, new Date('2027-01-08T09:00'));
});

test('a retry after a migration that throws halfway keeps every row', async () => {
  const migrations = appendMigration(['DELETE FROM steps', 'SELECT * FROM missing_table']);
  await expect(openDatabase(executor, migrations)).rejects.toThrow('missing_table');

  const reopenedDb = await openDatabase(executor);

  expect(listSteps(reopenedDb, taskId)).toHaveLength(4);
});

test('a migration that rebuilds a parent table keeps the child rows', async () => {
  const migrations = appendMigration([
    'CREATE TABLE new_tasks AS SELECT * FROM tasks',
    'DROP TABLE tasks',
    'ALTER TABLE new_tasks RENAME TO tasks',
  ]);

  const migratedDb = await openDatabase(executor, migrations);

  expect(listSteps(migratedDb, taskId)).toHaveLength(4);
});

test('the schema rejects a second main task for a date', () => {
  const otherTaskId = seedTask(db, { isMain: false });

  expect(() => updateTask(db, otherTaskId, { mainForDate: '2027-01-08' })).toThrow('UNIQUE');
});

test.each([0, 61])('the schema rejects a step of %i minutes', (minutes) => {
  expect(() => seedTask(db, { steps: [{ title: 'Start', minutes }] })).toThrow('steps_minutes');
});

test('stores SQL syntax in a title as text', () => {
  const title = `Bob's "list"'); DROP TABLE tasks; --`;

  expect(getTask(db, seedTask(db, { title })).title).toBe(title);
});
