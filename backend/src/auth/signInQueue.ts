import pLimit, {type LimitFunction} from 'p-limit';
import {ApiError} from '../http/ApiError';

/** Limited, so that a burst of sign-ins leaves CPU and database connections for marks. */
const SIGN_IN_CONCURRENCY = 2;
const MAX_TASKS_PER_ADDRESS = 2000;

export type SignInQueue = <Result>(
  ipAddress: string,
  task: () => Promise<Result>,
) => Promise<Result>;

interface AddressQueue {
  limitConcurrency: LimitFunction;
  taskCount: number;
}

/** Each IP address has its own queue in front of the shared one, so that a flood from one address does not block the others. */
export function createSignInQueue(): SignInQueue {
  const limitTotalConcurrency = pLimit(SIGN_IN_CONCURRENCY);
  const queuesByAddress = new Map<string, AddressQueue>();
  return async (ipAddress, task) => {
    const queue = queuesByAddress.get(ipAddress) ?? {
      limitConcurrency: pLimit(SIGN_IN_CONCURRENCY),
      taskCount: 0,
    };
    if (queue.taskCount >= MAX_TASKS_PER_ADDRESS) {
      throw new ApiError(
        'TOO_MANY_REQUESTS',
        `${MAX_TASKS_PER_ADDRESS} sign-ins from this IP address are pending`,
      );
    }
    queuesByAddress.set(ipAddress, queue);
    queue.taskCount++;
    try {
      return await queue.limitConcurrency(() => limitTotalConcurrency(task));
    } finally {
      queue.taskCount--;
      if (queue.taskCount === 0) {
        queuesByAddress.delete(ipAddress);
      }
    }
  };
}
