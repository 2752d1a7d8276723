import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlExecutor, SqlValue } from '@/ports/SqlExecutor';

const DATABASE_FILE_NAME = 'waddle.db';

export async function openExpoSqlExecutor(): Promise<SqlExecutor> {
  const connection = await openDatabaseAsync(DATABASE_FILE_NAME);
  return { executeStatement: (sql, params) => executeStatement(connection, sql, params) };
}

function executeStatement(
  connection: SQLiteDatabase,
  sql: string,
  params: SqlValue[],
): SqlValue[][] {
  const statement = connection.prepareSync(sql);
  try {
    return statement.executeForRawResultSync<Record<string, SqlValue>>(params).getAllSync();
  } finally {
    try {
      statement.finalizeSync();
    } catch {
      // Finalizing throws only to repeat the statement's own error, which is already propagating.
    }
  }
}
