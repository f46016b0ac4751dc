import type {Unsubscribe} from 'platform/clientAdapters';

export function subscribeToKeyPresses(
  listener: (key: string) => void,
): Unsubscribe {
  function handleKeyDown(event: KeyboardEvent): void {
    const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
    const isCaptured =
      event.target instanceof Element &&
      event.target.closest('input, textarea, [aria-modal]');
    if (
      !hasModifier &&
      !isCaptured &&
      !event.repeat &&
      !event.defaultPrevented
    ) {
      listener(event.key);
    }
  }
  document.addEventListener('keydown', handleKeyDown);
  return () => document.removeEventListener('keydown', handleKeyDown);
}
