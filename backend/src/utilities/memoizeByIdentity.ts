/** Caches `create(key)` for as long as the object `key` is reachable. */
export function memoizeByIdentity<Key extends object, Value>(
  create: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return key => {
    const value = cache.get(key) ?? create(key);
    cache.set(key, value);
    return value;
  };
}
