import {createBatcher} from '../utilities/createBatcher';
import {memoizeByIdentity} from '../utilities/memoizeByIdentity';
import type {PooledDatabase} from './database';

type Read<Result> = (pool: PooledDatabase, key: string) => Promise<Result>;

/** Lets concurrent callers with the same `key` share one `read`, as when a whole hall reconnects. No caller gets an older result than its own read would. */
export function defineSharedRead<Result>(read: Read<Result>): Read<Result> {
  const getBatcher = memoizeByIdentity((pool: PooledDatabase) =>
    createBatcher<null, Result>(async (key, callers) => {
      const result = await read(pool, key);
      return callers.map(() => result);
    }),
  );
  return (pool, key) => getBatcher(pool)(key, null);
}
