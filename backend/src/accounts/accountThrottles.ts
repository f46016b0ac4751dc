import {createRateLimiter} from '../auth/rateLimiter';
import {hashToken} from '../auth/secrets';
import type {PooledDatabase} from '../database/database';
import {ApiError} from '../http/ApiError';

const WINDOW_SECONDS = 60 * 60;

interface Throttle {
  /** Rejects with TOO_MANY_REQUESTS once `key` has exceeded its hourly limit. */
  countRequest(key: string): Promise<void>;
}

export interface AccountThrottles {
  invitationsByClub: Throttle;
  resetsByEmail: Throttle;
  resetsByIpAddress: Throttle;
  redemptionsByIpAddress: Throttle;
}

function createThrottle(
  database: PooledDatabase,
  keyPrefix: string,
  maxRequestCount: number,
): Throttle {
  const limiter = createRateLimiter(database, {
    keyPrefix,
    points: maxRequestCount,
    duration: WINDOW_SECONDS,
  });
  return {
    countRequest: async key => {
      const {consumedPoints} = await limiter.penalty(hashToken(key));
      if (consumedPoints > maxRequestCount) {
        throw new ApiError(
          'TOO_MANY_REQUESTS',
          `${keyPrefix} allows ${maxRequestCount} requests in ${WINDOW_SECONDS} seconds`,
        );
      }
    },
  };
}

export function createAccountThrottles(
  database: PooledDatabase,
): AccountThrottles {
  return {
    invitationsByClub: createThrottle(database, 'invitations-by-club', 30),
    resetsByEmail: createThrottle(database, 'resets-by-email', 5),
    resetsByIpAddress: createThrottle(database, 'resets-by-ip', 100),
    redemptionsByIpAddress: createThrottle(database, 'redemptions-by-ip', 200),
  };
}
