export type SqlValue = string | number | Uint8Array | null;

/** A synchronous connection to one SQLite database. */
export interface SqlExecutor {
  /** Runs one statement to completion and returns its rows as arrays of column values. */
  executeStatement(sql: string, params: SqlValue[]): SqlValue[][];
}
