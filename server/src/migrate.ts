import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { settingsSchema } from './config/settings.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

const { DATABASE_URL } = settingsSchema.pick({ DATABASE_URL: true }).parse(process.env);
const database = drizzle(DATABASE_URL);

await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
await database.$client.end();
console.log('The database schema is up to date.');
