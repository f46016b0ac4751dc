import type {KeyValueStorage, TokenStorage} from 'platform/clientAdapters';

/** A namespace in localStorage. The methods are async, so a quota error becomes a rejection. */
export function createStorage(namespace: string): KeyValueStorage {
  const prefix = `chalkmark:${namespace}:`;
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

export function createTokenStorage(): TokenStorage {
  const {getItem, setItem, removeItem} = createStorage('token');
  return {getToken: getItem, setToken: setItem, removeToken: removeItem};
}
