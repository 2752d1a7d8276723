import type { SqlExecutor } from '@/ports/SqlExecutor';

/** Returns the rows of every table, SQLite's own included, keyed by table name. */
export function dumpTables(executor: SqlExecutor) {
  const tableNames = executor
    .executeStatement("SELECT name FROM sqlite_schema WHERE type = 'table'", [])
    .flat();
  return Object.fromEntries(
    tableNames.map((name) => [name, executor.executeStatement(`SELECT * FROM "${name}"`, [])]),
  );
}
