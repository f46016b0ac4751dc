import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {noop, retry} from 'es-toolkit';
import pg from 'pg';
import {ConfigError} from '../config';
import {createConnectionConfig} from './database';

const RETRY_COUNT = 3;
const RETRY_DELAY_MS = 200;

async function applyMigrations(
  databaseUrl: string,
  migrationsDirectory: string,
): Promise<void> {
  const client = new pg.Client(createConnectionConfig(databaseUrl));
  // A broken connection also rejects the current or the next query.
  client.on('error', noop);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new ConfigError(
      `DATABASE_URL must name a reachable PostgreSQL database (${error.message || error.code}).`,
    );
  });
  try {
    await client.query(
      "SELECT pg_advisory_lock(hashtextextended('migrations', 0))",
    );
    await migrate(drizzle(client), {migrationsFolder: migrationsDirectory});
  } finally {
    await client.end();
  }
}

/**
 * Applies pending migrations. An advisory lock serialises processes that start together.
 * Migrations run in one transaction, so an attempt whose connection breaks is safe to repeat.
 */
export function migrateDatabase(
  databaseUrl: string,
  migrationsDirectory: string,
): Promise<void> {
  return retry(() => applyMigrations(databaseUrl, migrationsDirectory), {
    retries: RETRY_COUNT,
    delay: RETRY_DELAY_MS,
  });
}
