import { SqlJsExecutor } from '@dev/fakes/SqlJsExecutor';

import { openDatabase } from '@/db/database';

/** Returns a migrated in-memory database in the state of a fresh install. */
export async function createTestDatabase() {
  const executor = await SqlJsExecutor.open();
  return { db: await openDatabase(executor), executor };
}
