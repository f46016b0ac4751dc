import {noop} from 'es-toolkit';

const OPEN_PAGE_LOCK = 'chalkmark:open-page';
const ACTIVATION_TIMEOUT_MS = 3000;

/** Registers this page as open for its lifetime, and resolves to the number of other open pages. */
async function registerOpenPage(): Promise<number> {
  const {held = []} = await navigator.locks.query();
  void navigator.locks.request(
    OPEN_PAGE_LOCK,
    {mode: 'shared'},
    () => new Promise(noop),
  );
  return held.filter(lock => lock.name === OPEN_PAGE_LOCK).length;
}

/**
 * Activates an already downloaded version, unless another page still runs the current one.
 * Call it before the first render. Resolves to true if the caller must reload the page.
 */
export async function activatePendingUpdate(): Promise<boolean> {
  const otherPageCount = await registerOpenPage();
  // In-app browsers on iOS have no service workers.
  const registration = await navigator.serviceWorker?.getRegistration();
  const pendingWorker = registration?.waiting;
  if (!pendingWorker || otherPageCount > 0) {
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
