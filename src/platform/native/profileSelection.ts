import {noop} from 'es-toolkit';
import type {KeyValueStorage, ProfileSelection} from 'platform/clientAdapters';

const ACTIVE_PROFILE_KEY = 'active-profile';

export function createProfileSelection(
  storage: KeyValueStorage,
): ProfileSelection {
  return {
    getActiveKey: () => storage.getItem(ACTIVE_PROFILE_KEY),
    setActiveKey: profileKey =>
      profileKey === null
        ? storage.removeItem(ACTIVE_PROFILE_KEY)
        : storage.setItem(ACTIVE_PROFILE_KEY, profileKey),
    // A phone runs one instance of the app, so the lock is always free.
    acquireLock: async () => noop,
  };
}
