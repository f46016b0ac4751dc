import type {Unsubscribe} from 'platform/clientAdapters';
import {subscribeToForeground} from './lifecycle';

/** Resolves to null if the page is hidden, power saving is on or the browser lacks the API. */
async function requestWakeLock(): Promise<WakeLockSentinel | null> {
  try {
    return await navigator.wakeLock.request('screen');
  } catch {
    return null;
  }
}

export function keepScreenAwake(): Unsubscribe {
  let wakeLock = requestWakeLock();
  // The browser releases a wake lock whenever the page is hidden.
  const unsubscribe = subscribeToForeground(() => {
    wakeLock = requestWakeLock();
  });
  return () => {
    unsubscribe();
    void wakeLock.then(sentinel => sentinel?.release());
  };
}
