import { SqlJsExecutor } from '@dev/fakes/SqlJsExecutor';
import { seedDataset } from '@dev/sampleData/datasets';
import * as indexedDb from 'idb-keyval';

import { openDatabase } from '@/db/database';
import type { SqlExecutor } from '@/ports/SqlExecutor';

import { previewOptions } from './options';

const STORAGE_KEY = 'waddle.db';
const SAVE_DELAY_MS = 100;
/** Excludes the insert of the initial profile row, which runs on every launch. */
const WRITE_STATEMENT = /^(update|delete|vacuum|insert into "(?!profile|__drizzle))/i;

let saveTimeoutId: ReturnType<typeof setTimeout> | undefined;

/** Replaces the stored database with the sample data that the URL names, if it names any. */
export async function storeRequestedDataset(): Promise<void> {
  if (!previewOptions.datasetName) return;
  const executor = await SqlJsExecutor.open();
  seedDataset(await openDatabase(executor), previewOptions.datasetName, new Date());
  await saveDatabase(executor);

  // Without the parameter, a reload keeps the changes made to the sample data.
  const url = new URL(location.href);
  url.searchParams.delete('data');
  history.replaceState(null, '', url);
}

/** Opens an in-memory SQLite database that is saved to IndexedDB shortly after each write. */
export async function openPreviewSqlExecutor(): Promise<SqlExecutor> {
  const { databaseMode } = previewOptions;
  if (databaseMode === 'fail-open') throw new Error('URL parameter database is "fail-open"');

  const start = performance.now();
  const executor = await SqlJsExecutor.open(await indexedDb.get<Uint8Array>(STORAGE_KEY));
  performance.measure('database-load', { start });
  if (databaseMode === 'fail-write') executor.failurePattern = WRITE_STATEMENT;
  return databaseMode ? executor : addAutosave(executor);
}

function addAutosave(executor: SqlJsExecutor): SqlExecutor {
  return {
    executeStatement(sql, params) {
      if (WRITE_STATEMENT.test(sql)) scheduleSave(executor);
      return executor.executeStatement(sql, params);
    },
  };
}

function scheduleSave(executor: SqlJsExecutor): void {
  document.body.dataset.storage = 'pending';
  clearTimeout(saveTimeoutId);
  saveTimeoutId = setTimeout(() => saveDatabase(executor), SAVE_DELAY_MS);
}

async function saveDatabase(executor: SqlJsExecutor): Promise<void> {
  saveTimeoutId = undefined;
  await indexedDb.set(STORAGE_KEY, executor.exportFile());
  // The end-to-end tests wait for this before they reload.
  if (saveTimeoutId === undefined) document.body.dataset.storage = 'saved';
}
