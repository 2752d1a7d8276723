import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import { DEFAULT_DAILY_SCHEDULE } from '@/domain/times';
import type { SqlExecutor } from '@/ports/SqlExecutor';

import { createDrizzle } from './createDrizzle';
import bundledMigrations from './migrations/migrations';
import { profile } from './schema';

/** The connection, or a transaction on it. All calls are synchronous. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** Applies pending migrations in one transaction. On failure it rejects and changes no data. */
export async function openDatabase(
  executor: SqlExecutor,
  migrations = bundledMigrations,
): Promise<Database> {
  const db = createDrizzle(executor);
  db.run('PRAGMA journal_mode = WAL');
  // Overwrites deleted rows with zeros, in the transaction that deletes them.
  db.run('PRAGMA secure_delete = ON');
  // With foreign keys on, a migration that rebuilds a table deletes the rows that reference it.
  db.run('PRAGMA foreign_keys = OFF');
  await migrate(db, migrations);
  db.run('PRAGMA foreign_keys = ON');
  insertInitialRows(db);
  return db;
}

/** Inserts the rows of a fresh install, unless they exist. */
export function insertInitialRows(db: Database): void {
  db.insert(profile).values(DEFAULT_DAILY_SCHEDULE).onConflictDoNothing().run();
}
