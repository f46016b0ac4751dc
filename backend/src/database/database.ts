import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type {Logger} from 'pino';

/** The pool, or the connection of one transaction. */
export type Database = NodePgDatabase;
export type PooledDatabase = Database & {$client: pg.Pool};

const POOL_SIZE = 10;

export const DRIZZLE_CONFIG = {casing: 'snake_case'} as const;

export function createConnectionConfig(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: 15_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
}

export function openDatabase(
  databaseUrl: string,
  logger: Pick<Logger, 'warn' | 'debug'>,
): PooledDatabase {
  const pool = new pg.Pool({
    ...createConnectionConfig(databaseUrl),
    max: POOL_SIZE,
    // Statements that a transaction starts together share one round trip.
    pipeline: true,
    query_timeout: 60_000,
    // Frees the locks of a server process that hangs inside a transaction.
    idle_in_transaction_session_timeout: 60_000,
  });
  // An 'error' event with no listener ends the process. The pool replaces a broken connection by itself.
  pool.on('connect', client =>
    client.on('error', error =>
      logger.warn({cause: error.message}, 'database connection failed'),
    ),
  );
  pool.on('error', () =>
    logger.debug('idle database connection removed from the pool'),
  );
  return drizzle(pool, DRIZZLE_CONFIG);
}

/** Returns the only row of a statement that always yields one, such as an insert with `returning`. */
export function getSingleRow<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}
