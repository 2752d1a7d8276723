import { seedDataset } from '@dev/sampleData/datasets';
import { createTestDatabase } from '@dev/testing/createTestDatabase';
import { dumpTables } from '@dev/testing/dumpTables';

import { completeOnboarding } from './onboarding';
import { deleteAllRows, purgeDeletedContent } from './reset';

const USER_TEXTS = [
  'Write the report',
  'Open the document',
  'Stretch',
  'Mochi',
  'Walked by the river',
];

const now = new Date('2027-01-08T09:00');
let db, executor;

function findUserTextsInFile() {
  const file = Buffer.from(executor.exportFile());
  return USER_TEXTS.filter((text) => file.includes(text));
}

beforeEach(async () => {
  ({ db, executor } = await createTestDatabase());
  seedDataset(db, 'typical', now);
});

test("deleteAllRows leaves every table equal to a fresh install's", async () => {
  const freshInstall = await createTestDatabase();

  deleteAllRows(db);

  expect(dumpTables(executor)).toEqual(dumpTables(freshInstall.executor));
});

test("purgeDeletedContent leaves none of the user's text in the file", () => {
  expect(findUserTextsInFile()).toEqual(USER_TEXTS);

  deleteAllRows(db);
  purgeDeletedContent(db);

  expect(findUserTextsInFile()).toEqual([]);
});

test('purgeDeletedContent truncates the WAL after VACUUM has written to it', () => {
  const executeStatement = jest.spyOn(executor, 'executeStatement');

  purgeDeletedContent(db);

  expect(executeStatement.mock.calls.map(([sql]) => sql)).toEqual([
    'VACUUM',
    'PRAGMA wal_checkpoint(TRUNCATE)',
  ]);
});

test('purgeDeletedContent truncates the WAL when VACUUM fails', () => {
  const executeStatement = jest.spyOn(executor, 'executeStatement');
  executor.failurePattern = /^VACUUM/;

  expect(() => purgeDeletedContent(db)).toThrow('VACUUM');

  expect(executeStatement.mock.lastCall[0]).toBe('PRAGMA wal_checkpoint(TRUNCATE)');
});

test("deleteAllRows overwrites the user's text before any purge", () => {
  deleteAllRows(db);

  expect(findUserTextsInFile()).toEqual([]);
});

test('deleteAllRows changes nothing when its last write fails', () => {
  const tablesBefore = dumpTables(executor);
  executor.failurePattern = /^insert into "profile"/;

  expect(() => deleteAllRows(db)).toThrow('disk is full');

  expect(dumpTables(executor)).toEqual(tablesBefore);
});

test('a repeated completeOnboarding changes nothing when its last write fails', () => {
  const tablesBefore = dumpTables(executor);
  const choices = {
    wakeTime: '08:00',
    habits: [{ name: 'Walk', unitType: 'count', minAmount: 1 }],
  };
  executor.failurePattern = /^update "profile"/;

  expect(() => completeOnboarding(db, choices, now)).toThrow('disk is full');

  expect(dumpTables(executor)).toEqual(tablesBefore);
});
