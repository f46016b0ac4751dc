import {sql, type Placeholder} from 'drizzle-orm';
import type {Database} from './database';
import {memoizeByIdentity} from './memoizeByIdentity';

/** Builds a hot query once per connection. `build` ends with Drizzle's `prepare(name)`. */
export function definePreparedQuery<Query>(
  build: (database: Database) => Query,
): (database: Database) => Query {
  return memoizeByIdentity(build);
}

export function createPlaceholders<Name extends string>(
  ...names: Name[]
): Record<Name, Placeholder> {
  return Object.fromEntries(
    names.map(name => [name, sql.placeholder(name)]),
  ) as Record<Name, Placeholder<Name>>;
}
