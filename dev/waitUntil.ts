import {delay} from 'es-toolkit';

const POLL_INTERVAL_MS = 20;

/** Resolves to true once `condition` holds, or to false after `timeoutMs`. */
export async function waitUntil(
  condition: () => boolean,
  timeoutMs: number,
): Promise<boolean> {
  const deadlineMs = Date.now() + timeoutMs;
  while (!condition()) {
    if (Date.now() > deadlineMs) {
      return false;
    }
    await delay(POLL_INTERVAL_MS);
  }
  return true;
}
