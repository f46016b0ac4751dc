import type {DeviceAdapters} from 'platform/deviceAdapters';
import {isSignInLink} from 'platform/isSignInLink';

/** Returns the page's URL if it is a sign-in link, and removes the fragment from the address bar. */
function takeSignInLink(): string | null {
  const url = location.href;
  if (!isSignInLink(url)) {
    return null;
  }
  history.replaceState(history.state, '', location.pathname);
  return url;
}

/** Call it before the navigator mounts, so that the navigator never reads the fragment. */
export function createSignInLinks(): Pick<
  DeviceAdapters,
  'takeInitialSignInLink' | 'subscribeToSignInLinks'
> {
  const listeners = new Set<(url: string) => void>();
  let initialUrl = takeSignInLink();

  // A link that differs from the current URL only in its fragment does not reload the page.
  window.addEventListener('popstate', () => {
    const url = takeSignInLink();
    if (url !== null) {
      listeners.forEach(listener => listener(url));
    }
  });

  return {
    async takeInitialSignInLink() {
      const url = initialUrl;
      initialUrl = null;
      return url;
    },
    subscribeToSignInLinks(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
