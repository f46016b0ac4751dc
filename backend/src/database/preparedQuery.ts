import {sql, type Column, type SQL} from 'drizzle-orm';
import {memoizeByIdentity} from '../utilities/memoizeByIdentity';
import type {Database} from './database';

/** Builds a hot query once per connection. `build` ends with Drizzle's `prepare(name)`. */
export function definePreparedQuery<Query>(
  build: (database: Database) => Query,
): (database: Database) => Query {
  return memoizeByIdentity(build);
}

/**
 * Matches `column` against the array in the placeholder `name`. The subquery hides the array's length
 * from the planner, which would otherwise plan the prepared statement again for every execution.
 */
export function matchAnyValue(column: Column, name: string): SQL {
  const arrayType = sql.raw(`${column.getSQLType()}[]`);
  return sql`${column} = any((select ${sql.placeholder(name)}::${arrayType})::${arrayType})`;
}
