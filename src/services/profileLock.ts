import type {ClientAdapters, Unsubscribe} from 'platform/clientAdapters';
import {AppError} from 'repositories/AppError';

/** Only the holder of this lock may write the profile's queue, so that no browser tab erases another's marks. */
export async function requireProfileLock(
  {profileSelection}: ClientAdapters,
  profileKey: string,
): Promise<Unsubscribe> {
  const releaseLock = await profileSelection.acquireLock(profileKey);
  if (!releaseLock) {
    throw new AppError({
      code: 'PASS_OPEN_IN_OTHER_TAB',
      message: 'another app instance holds the lock on the profile',
    });
  }
  return releaseLock;
}
