import type {ProfileSelection, Unsubscribe} from 'platform/clientAdapters';

const TAB_PROFILE_KEY = 'chalkmark:tab-profile';
const LAST_PROFILE_KEY = 'chalkmark:last-profile';
const NO_PROFILE = '';
const SIGN_IN_PATH = '/app/sign-in';

// After a reload, the previous page's lock may be released after the new page has started.
const LOCK_TIMEOUT_MS = 2000;

function acquireLock(profileKey: string): Promise<Unsubscribe | null> {
  const signal = AbortSignal.timeout(LOCK_TIMEOUT_MS);
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(
        `chalkmark:profile:${profileKey}`,
        {signal},
        // The browser holds the lock until this promise resolves.
        () => new Promise<void>(release => resolve(release)),
      )
      .catch((error: unknown) =>
        signal.aborted ? resolve(null) : reject(error),
      );
  });
}

async function getActiveKey(): Promise<string | null> {
  const inheritedKey = location.pathname.startsWith(SIGN_IN_PATH)
    ? null
    : localStorage.getItem(LAST_PROFILE_KEY);
  const profileKey = sessionStorage.getItem(TAB_PROFILE_KEY) ?? inheritedKey;
  if (profileKey === null || profileKey === NO_PROFILE) {
    return null;
  }
  // Pins the inherited profile, so that a sign-in in another tab does not change this tab.
  sessionStorage.setItem(TAB_PROFILE_KEY, profileKey);
  return profileKey;
}

async function setActiveKey(profileKey: string | null): Promise<void> {
  sessionStorage.setItem(TAB_PROFILE_KEY, profileKey ?? NO_PROFILE);
  if (profileKey !== null) {
    localStorage.setItem(LAST_PROFILE_KEY, profileKey);
  }
}

/** A tab keeps its own profile. A new tab starts with the profile that was selected last, unless it opens the sign-in form. */
export const profileSelection: ProfileSelection = {
  getActiveKey,
  setActiveKey,
  acquireLock,
};
