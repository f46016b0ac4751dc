import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import {ConfigError} from '../config';
import {createConnectionConfig} from './database';

/** Applies pending migrations. An advisory lock serialises processes that start together. */
export async function migrateDatabase(
  databaseUrl: string,
  migrationsDirectory: string,
): Promise<void> {
  const client = new pg.Client(createConnectionConfig(databaseUrl));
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
