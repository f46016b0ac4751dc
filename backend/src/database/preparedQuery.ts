import {memoizeByIdentity} from '../utilities/memoizeByIdentity';
import type {Database} from './database';

/** Builds a hot query once per connection. `build` ends with Drizzle's `prepare(name)`. */
export function definePreparedQuery<Query>(
  build: (database: Database) => Query,
): (database: Database) => Query {
  return memoizeByIdentity(build);
}
