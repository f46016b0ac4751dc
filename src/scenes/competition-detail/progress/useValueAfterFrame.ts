import {startTransition, useEffect, useState} from 'react';

/** Returns null at first, and follows `value` once the next frame is drawn. `useDeferredValue` may render before that frame. */
export function useValueAfterFrame<Value>(value: Value): Value | null {
  const [laggingValue, setLaggingValue] = useState<Value | null>(null);
  useEffect(() => {
    const frameId = requestAnimationFrame(() =>
      startTransition(() => setLaggingValue(value)),
    );
    return () => cancelAnimationFrame(frameId);
  }, [value]);
  return laggingValue;
}
