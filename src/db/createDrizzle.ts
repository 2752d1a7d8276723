import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlExecutor, SqlValue } from '@/ports/SqlExecutor';

/**
 * Connects Drizzle's Expo driver to `executor`.
 *
 * The driver never finalizes the statements that it prepares, so on expo-sqlite's own client they
 * leak. This client implements the calls that the query builders and the migrator make. `run()`
 * reports no row count or row id; use `returning()` for those.
 */
export function createDrizzle(executor: SqlExecutor) {
  const client = {
    prepareSync: (sql: string) => {
      const executeStatement = (params: SqlValue[]) => {
        const rows = executor.executeStatement(sql, params);
        return { getAllSync: () => rows };
      };
      return { executeSync: executeStatement, executeForRawResultSync: executeStatement };
    },
  };
  return drizzle(client as unknown as SQLiteDatabase, { casing: 'snake_case' });
}
