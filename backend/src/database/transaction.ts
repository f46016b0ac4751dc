import {drizzle} from 'drizzle-orm/node-postgres';
import pLimit from 'p-limit';
import type pg from 'pg';
import {memoizeByIdentity} from '../utilities/memoizeByIdentity';
import {DRIZZLE_CONFIG, type Database, type PooledDatabase} from './database';

const MAX_RUNNING_SNAPSHOT_COUNT = 3;

type Work<Result> = (database: Database) => Promise<Result>;

// Drizzle's own `transaction` creates a session per call, which would rebuild every prepared query.
const getConnectionDatabase = memoizeByIdentity(
  (client: pg.PoolClient): Database => drizzle(client, DRIZZLE_CONFIG),
);

async function runWithBeginStatement<Result>(
  pool: PooledDatabase,
  beginStatement: string,
  work: Work<Result>,
): Promise<Result> {
  const client = await pool.$client.connect();
  let isBroken = false;
  try {
    // The first statements of `work` share a round trip with `beginStatement`. They run after it, and fail if it does.
    const [, result] = await Promise.all([
      client.query(beginStatement),
      work(getConnectionDatabase(client)),
    ]);
    const {command} = await client.query('COMMIT');
    if (command !== 'COMMIT') {
      throw new Error('COMMIT rolled back because an earlier statement failed');
    }
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isBroken = true;
    });
    throw error;
  } finally {
    client.release(isBroken);
  }
}

/** Resolves only after the commit. `work` must use its own `database`: a second connection could exhaust the pool. */
export function runTransaction<Result>(
  pool: PooledDatabase,
  work: Work<Result>,
  lockStatement = '',
): Promise<Result> {
  return runWithBeginStatement(
    pool,
    `BEGIN ISOLATION LEVEL READ COMMITTED; ${lockStatement}`,
    work,
  );
}

/** Snapshots can be long, so they share a part of the pool and leave the other connections to marks. */
const getSnapshotQueue = memoizeByIdentity((_pool: PooledDatabase) =>
  pLimit(MAX_RUNNING_SNAPSHOT_COUNT),
);

/** Runs read-only `work` against one consistent snapshot. */
export function runSnapshot<Result>(
  pool: PooledDatabase,
  work: Work<Result>,
): Promise<Result> {
  return getSnapshotQueue(pool)(() =>
    runWithBeginStatement(
      pool,
      'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY',
      work,
    ),
  );
}
