import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import pg from 'pg';

const DEV_DATABASE_NAME = 'chalkmark_dev';
/** The default socket directories on Linux and macOS. A socket allows peer authentication, which needs no password. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

function getMaintenanceUrl(): string {
  const host =
    SOCKET_DIRECTORIES.find(directory =>
      existsSync(`${directory}/.s.PGSQL.5432`),
    ) ?? 'localhost';
  return (
    process.env.DATABASE_URL ||
    `postgres://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(host)}:5432/postgres`
  );
}

function getDatabaseUrl(name: string): string {
  return getMaintenanceUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

/** Runs one statement on a connection of its own. */
export async function runStatement(
  databaseUrl: string,
  statement: string,
  values: unknown[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `PostgreSQL did not accept the connection (${error.message || error.code}), so start it or set DATABASE_URL to postgres://user:password@host:5432/database.`,
    );
  });
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/** Returns DATABASE_URL if it is set. Otherwise creates the development database on the local server, if needed. */
export async function prepareDevDatabase(): Promise<string> {
  const {rowCount} = await runStatement(
    getMaintenanceUrl(),
    'SELECT FROM pg_database WHERE datname = $1',
    [DEV_DATABASE_NAME],
  );
  if (process.env.DATABASE_URL) {
    return process.env.DATABASE_URL;
  }
  if (rowCount === 0) {
    await createDatabase(DEV_DATABASE_NAME);
  }
  return getDatabaseUrl(DEV_DATABASE_NAME);
}

async function createDatabase(name: string): Promise<void> {
  await runStatement(
    getMaintenanceUrl(),
    `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

/** Creates an empty database on the server of DATABASE_URL, or on the local one. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `chalkmark_scratch_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return {
    url: getDatabaseUrl(name),
    drop: async () => {
      await runStatement(
        getMaintenanceUrl(),
        `DROP DATABASE ${name} WITH (FORCE)`,
      );
    },
  };
}
