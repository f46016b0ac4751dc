import {attemptAsync, delay, noop} from 'es-toolkit';

const OPEN_PAGE_LOCK = 'chalkmark:open-page';
const ACTIVATION_TIMEOUT_MS = 3000;
const INSTALL_RETRY_DELAY_MS = 10_000;

/** Registers this page as open for its lifetime. */
export function registerOpenPage(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(OPEN_PAGE_LOCK, {mode: 'shared'}, () => {
        resolve();
        return new Promise(noop);
      })
      .catch(reject);
  });
}

async function countOpenPages(): Promise<number> {
  const {held = []} = await navigator.locks.query();
  return held.filter(lock => lock.name === OPEN_PAGE_LOCK).length;
}

/**
 * Installs the worker that opens the app offline. Call it once the app's code has loaded: the precache
 * then copies the code and the fonts from the HTTP cache, and does not compete with the page for them.
 */
export async function registerServiceWorker(): Promise<void> {
  await Promise.allSettled([...document.fonts].map(font => font.load()));
  // One failed request discards the installation, so it is repeated until a worker is active.
  while (navigator.serviceWorker) {
    const [, registration] = await attemptAsync(() =>
      navigator.serviceWorker.register(`${import.meta.env.BASE_URL}sw.js`),
    );
    if (registration?.active) {
      return;
    }
    await delay(INSTALL_RETRY_DELAY_MS);
  }
}

/**
 * Activates an already downloaded version, unless another page still runs the current one.
 * Call it after `registerOpenPage`. Resolves to true if the caller must reload the page.
 */
export async function activatePendingUpdate(): Promise<boolean> {
  // In-app browsers on iOS have no service workers.
  const registration = await navigator.serviceWorker?.getRegistration();
  const pendingWorker = registration?.waiting;
  if (!pendingWorker || (await countOpenPages()) > 1) {
    return false;
  }
  return new Promise(resolve => {
    navigator.serviceWorker.addEventListener('controllerchange', () =>
      resolve(true),
    );
    setTimeout(() => resolve(false), ACTIVATION_TIMEOUT_MS);
    pendingWorker.postMessage({type: 'SKIP_WAITING'});
  });
}
