import type {Lifecycle, Unsubscribe} from 'platform/clientAdapters';

function isInForeground(): boolean {
  return document.visibilityState === 'visible';
}

export function subscribeToForeground(listener: () => void): Unsubscribe {
  function handleVisibilityChange(): void {
    if (isInForeground()) {
      listener();
    }
  }
  document.addEventListener('visibilitychange', handleVisibilityChange);
  return () =>
    document.removeEventListener('visibilitychange', handleVisibilityChange);
}

function subscribeToResume(listener: () => void): Unsubscribe {
  const handleOnline = (): void => listener();
  const unsubscribeFromForeground = subscribeToForeground(listener);
  window.addEventListener('online', handleOnline);
  return () => {
    unsubscribeFromForeground();
    window.removeEventListener('online', handleOnline);
  };
}

export const lifecycle: Lifecycle = {isInForeground, subscribeToResume};

export function guardAgainstUnload(): Unsubscribe {
  const preventUnload = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', preventUnload);
  return () => window.removeEventListener('beforeunload', preventUnload);
}
