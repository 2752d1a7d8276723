import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { createEmptyDatabase, createMigratedDatabase, queryDatabase } from '../support/database.js';
import { startTestApp } from '../support/test-app.js';

function runMigrations(databaseUrl: string) {
  return promisify(exec)('npm run db:migrate', {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

describe('npm run db:migrate', () => {
  it('makes an empty database pass the health check', async () => {
    const databaseUrl = await createEmptyDatabase();
    const { getHealth } = await startTestApp({ env: { DATABASE_URL: databaseUrl } });
    await getHealth().expect(503);

    await runMigrations(databaseUrl);

    expect(await getHealth()).toMatchObject({ status: 200, body: { status: 'ok' } });
  });

  it('keeps the counters of a migrated database', async () => {
    const databaseUrl = await createMigratedDatabase();
    await queryDatabase(databaseUrl, "INSERT INTO rate_limits VALUES ('global:all', 7, now())");

    await runMigrations(databaseUrl);

    expect(await queryDatabase(databaseUrl, 'SELECT points FROM rate_limits')).toEqual([
      { points: 7 },
    ]);
  });

  it('exits with code 1 and names DATABASE_URL if it is unset', async () => {
    await expect(runMigrations('')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('DATABASE_URL'),
    });
  });
});
