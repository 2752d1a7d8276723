import { useState } from 'react';

import type { Database } from '@/db/database';

import { useDatabase } from './useDatabase';

/** Reads once, on mount. A form uses it so that its own write does not change it while it closes. */
export function useDatabaseSnapshot<T>(readData: (db: Database) => T): T {
  const db = useDatabase();
  const [snapshot] = useState(() => readData(db));
  return snapshot;
}
