import {LRUCache} from 'lru-cache';
import type {PooledDatabase} from '../database/database';
import {ApiError} from '../http/ApiError';
import {createRateLimiter} from './rateLimiter';
import {
  generateToken,
  hashPassword,
  hashToken,
  verifyPassword,
} from './secrets';

const MAX_FAILURE_COUNT = 10;
const MAX_SHARED_FAILURE_COUNT = 1000;
const FAILURE_WINDOW_SECONDS = 5 * 60;
const MAX_CACHED_MATCH_COUNT = 1000;
const MATCH_CACHE_TTL_MS = 60_000;

export interface PasswordAttempt {
  /** The typed e-mail address, or competition code and selector, whether or not it exists. */
  accountKey: string;
  ipAddress: string;
  password: string;
  /** True for a viewer's pass. The typing mistakes of its hundreds of users add up, so its limit is higher. */
  isShared?: boolean;
}

export interface PasswordVerifier {
  /** Returns `account` if the password matches. An unknown account fails with the same error in the same time. Call it in the sign-in queue. */
  verifyAttempt<Account extends {passwordHash: string | null}>(
    attempt: PasswordAttempt,
    account: Account | undefined,
  ): Promise<Account>;
}

export function createPasswordVerifier(
  database: PooledDatabase,
): PasswordVerifier {
  const failureLimiter = createRateLimiter(database, {
    keyPrefix: 'sign-in',
    points: MAX_FAILURE_COUNT,
    duration: FAILURE_WINDOW_SECONDS,
  });
  const dummyHashPromise = hashPassword(generateToken());
  const recentMatches = new LRUCache<string, true>({
    max: MAX_CACHED_MATCH_COUNT,
    ttl: MATCH_CACHE_TTL_MS,
  });

  /** Caches only a match, so that a crowd of viewers costs one hash and every wrong guess still costs its own. */
  async function verifySharedPassword(
    passwordHash: string,
    password: string,
  ): Promise<boolean> {
    const cacheKey = hashToken(`${passwordHash} ${password}`);
    const isMatch =
      recentMatches.has(cacheKey) ||
      (await verifyPassword(passwordHash, password));
    if (isMatch) {
      recentMatches.set(cacheKey, true);
    }
    return isMatch;
  }

  return {
    verifyAttempt: async (attempt, account) => {
      const {accountKey, ipAddress, password, isShared} = attempt;
      const maxFailureCount = isShared
        ? MAX_SHARED_FAILURE_COUNT
        : MAX_FAILURE_COUNT;
      // A whole hall shares one address and one viewer pass, so only failures count, per account and address.
      const key = hashToken(`${accountKey} ${ipAddress}`);
      const failures = await failureLimiter.get(key);
      if (failures && failures.consumedPoints >= maxFailureCount) {
        throw new ApiError(
          'TOO_MANY_REQUESTS',
          `${maxFailureCount} sign-ins failed within ${FAILURE_WINDOW_SECONDS} seconds`,
        );
      }
      const verifyHash = isShared ? verifySharedPassword : verifyPassword;
      const isMatch = await verifyHash(
        account?.passwordHash ?? (await dummyHashPromise),
        password,
      );
      if (!account || !isMatch) {
        await failureLimiter.penalty(key);
        throw new ApiError(
          'INVALID_CREDENTIALS',
          'the credentials match no account',
        );
      }
      return account;
    },
  };
}
