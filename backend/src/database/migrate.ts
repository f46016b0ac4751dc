import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import {createConnectionConfig} from './database';

/** Applies pending migrations. An advisory lock serialises processes that start together. */
export async function migrateDatabase(
  databaseUrl: string,
  migrationsDirectory: string,
): Promise<void> {
  const client = new pg.Client(createConnectionConfig(databaseUrl));
  await client.connect();
  try {
    await client.query(
      "SELECT pg_advisory_lock(hashtextextended('migrations', 0))",
    );
    await migrate(drizzle(client), {migrationsFolder: migrationsDirectory});
  } finally {
    await client.end();
  }
}
