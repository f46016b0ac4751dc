import {lazy, type ComponentType} from 'react';

/** A browser keeps a failed `import()` until the page reloads, so rendering again cannot recover from it. */
export class CodeLoadError extends Error {}

/** Like `lazy`, but ErrorBoundary can distinguish a failure of `loadComponent` from a crash. */
export function createLazyComponent<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  return lazy(async () => {
    try {
      return {default: await loadComponent()};
    } catch (error) {
      throw new CodeLoadError('loadComponent failed', {cause: error});
    }
  });
}
