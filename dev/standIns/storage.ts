import type {KeyValueStorage, KeyValueStore, SecureStore} from '../../src/types/nativeServices';

/** Strings by key. A `Map` fits. */
export interface StringContents {
  get(key: string): string | undefined;
  set(key: string, value: string): unknown;
  delete(key: string): unknown;
  keys(): Iterable<string>;
}

function createPrefixedStore(contents: StringContents, prefix: string): KeyValueStore {
  return {
    getItem: key => contents.get(prefix + key) ?? null,
    setItem: (key, value) => void contents.set(prefix + key, value),
    removeItem: key => void contents.delete(prefix + key),
    getAllKeys: () => [...contents.keys()].filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length)),
  };
}

export function createStandInSecureStore(contents: StringContents): SecureStore {
  const store = createPrefixedStore(contents, 'keychain/');
  return {
    getItem: async key => store.getItem(key),
    setItem: async (key, value) => store.setItem(key, value),
    removeItem: async key => store.removeItem(key),
  };
}

/** Unlike MMKV, it does not encrypt. */
export function createStandInKeyValueStorage(contents: StringContents): KeyValueStorage {
  const openStore = (storeId: string): KeyValueStore => createPrefixedStore(contents, `${storeId}/`);
  return {
    openStore,
    deleteStore(storeId) {
      const store = openStore(storeId);
      store.getAllKeys().forEach(store.removeItem);
    },
  };
}
