import type { Database } from '@/db/database';

import { pressTab } from './actions';
import { renderApp } from './renderApp';

/** Launches the app and selects the Archive tab. */
export async function renderArchive(seedDatabase?: (db: Database) => unknown, now?: string) {
  const app = await renderApp({ seedDatabase, now });
  await pressTab('Archive');
  return app;
}
