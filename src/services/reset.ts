import { type Database, insertInitialRows } from '@/db/database';
import * as schema from '@/db/schema';

/** Returns every table to the state of a fresh install. */
export function deleteAllRows(db: Database): void {
  db.transaction((tx) => {
    for (const table of Object.values(schema)) tx.delete(table).run();
    tx.run('DELETE FROM sqlite_sequence');
    insertInitialRows(tx);
  });
}

/** Removes the copies of deleted rows that can remain in the database file and its WAL. */
export function purgeDeletedContent(db: Database): void {
  try {
    db.run('VACUUM');
  } finally {
    // Unlike VACUUM, the checkpoint needs no free disk space.
    db.run('PRAGMA wal_checkpoint(TRUNCATE)');
  }
}
