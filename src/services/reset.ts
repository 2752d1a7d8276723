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

/** Removes the text of deleted rows, which otherwise stays in the database file and its WAL. */
export function purgeDeletedContent(db: Database): void {
  db.run('VACUUM');
  db.run('PRAGMA wal_checkpoint(TRUNCATE)');
}
