import { randomUUID } from 'node:crypto';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';
import { onTestFinished } from 'vitest';

const TEST_DATABASE_URL =
  process.env.TEST_DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

export async function queryDatabase(databaseUrl: string, statement: string) {
  const client = new Client(databaseUrl);
  await client.connect().catch((cause) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port}. Start it, or set TEST_DATABASE_URL.`,
      { cause },
    );
  });
  const { rows } = await client.query(statement).finally(() => client.end());
  return rows;
}

/** Returns the URL of a new database, which is dropped when the test finishes. */
export async function createEmptyDatabase() {
  const databaseName = `waddle-test-${randomUUID()}`;
  await queryDatabase(TEST_DATABASE_URL, `CREATE DATABASE "${databaseName}"`);
  onTestFinished(async () => {
    await queryDatabase(TEST_DATABASE_URL, `DROP DATABASE "${databaseName}" WITH (FORCE)`);
  });

  const databaseUrl = new URL(TEST_DATABASE_URL);
  databaseUrl.pathname = databaseName;
  return databaseUrl.href;
}

export async function createMigratedDatabase() {
  const databaseUrl = await createEmptyDatabase();
  const database = drizzle(databaseUrl);
  await migrate(database, { migrationsFolder: 'migrations' });
  await database.$client.end();
  return databaseUrl;
}
