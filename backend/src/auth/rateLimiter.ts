import {getTableName} from 'drizzle-orm';
import {RateLimiterPostgres} from 'rate-limiter-flexible';
import type {PooledDatabase} from '../database/database';
import {rateLimits} from './tables';

/** Counts in the database, so that all server processes share one limit. `duration` is in seconds. */
export function createRateLimiter(
  database: PooledDatabase,
  limit: {keyPrefix: string; points: number; duration: number},
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    ...limit,
  });
}
