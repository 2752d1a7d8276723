import { openDatabaseAsync } from 'expo-sqlite';

import { openExpoSqlExecutor } from './expoSqlExecutor';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

let executor, statement;

function mockFailure(mockFunction, message) {
  mockFunction.mockImplementation(() => {
    throw new Error(message);
  });
}

beforeEach(async () => {
  statement = {
    executeForRawResultSync: jest.fn((params) => ({ getAllSync: () => [params] })),
    finalizeSync: jest.fn(),
  };
  openDatabaseAsync.mockResolvedValue({ prepareSync: () => statement });
  executor = await openExpoSqlExecutor();
});

test('binds the parameters and returns the raw rows', () => {
  expect(executor.executeStatement('SELECT ?, ?', [1, 'a'])).toEqual([[1, 'a']]);
});

test('finalizes a statement that succeeds', () => {
  executor.executeStatement('SELECT 1', []);

  expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
});

test('finalizes a statement that fails', () => {
  mockFailure(statement.executeForRawResultSync, 'constraint failed');

  expect(() => executor.executeStatement('SELECT 1', [])).toThrow();
  expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
});

test("throws the statement's error when finalizing throws too", () => {
  mockFailure(statement.executeForRawResultSync, 'constraint failed');
  mockFailure(statement.finalizeSync, 'finalize failed');

  expect(() => executor.executeStatement('SELECT 1', [])).toThrow('constraint failed');
});
