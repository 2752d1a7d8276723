import type { Database as SqlJsDatabase } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqlExecutor, SqlValue } from '@/ports/SqlExecutor';

/** Real SQLite, compiled to WebAssembly and held in memory. */
export class SqlJsExecutor implements SqlExecutor {
  /** While set, each statement that matches it throws, as on a full disk. */
  failurePattern: RegExp | null = null;

  private constructor(private readonly connection: SqlJsDatabase) {}

  static async open(fileBytes?: Uint8Array): Promise<SqlJsExecutor> {
    const { Database } = await initSqlJs();
    return new SqlJsExecutor(new Database(fileBytes));
  }

  executeStatement(sql: string, params: SqlValue[] = []): SqlValue[][] {
    if (this.failurePattern?.test(sql)) throw new Error('database or disk is full');
    const statement = this.connection.prepare(sql, params);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.get());
      return rows;
    } finally {
      statement.free();
    }
  }

  exportFile(): Uint8Array {
    const fileBytes = this.connection.export();
    // The export reopens the connection, which resets its pragmas.
    this.connection.run('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    return fileBytes;
  }
}
