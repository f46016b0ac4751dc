// A mark needs one iteration of the event loop for each database round trip, so other work must keep iterations short.
import {chunk} from 'es-toolkit';
import {setImmediate} from 'node:timers/promises';
import pLimit from 'p-limit';

const TURNS_PER_ITERATION = 1;

/** Returns a function that resumes one of its callers per iteration, in order. It spreads a burst, as when a whole hall reconnects. */
export function createTurnQueue(): () => Promise<void> {
  const limitConcurrency = pLimit(TURNS_PER_ITERATION);
  return () => limitConcurrency(() => setImmediate());
}

/** Maps `items` in chunks of `chunkSize`, and yields to the event loop between two chunks. */
export async function flatMapChunks<Item, Result>(
  items: readonly Item[],
  chunkSize: number,
  mapChunk: (items: Item[], chunkIndex: number) => Result[],
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [chunkIndex, chunkItems] of chunk(items, chunkSize).entries()) {
    if (chunkIndex > 0) {
      await setImmediate();
    }
    results.push(...mapChunk(chunkItems, chunkIndex));
  }
  return results;
}
