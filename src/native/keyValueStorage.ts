import {createMMKV, deleteMMKV, type MMKV} from 'react-native-mmkv';
import type {KeyValueStorage} from '../types/nativeServices';

const ENCRYPTION_TYPE = 'AES-256';

// deleteMMKV frees an open store's native instance, which the library's AppState listeners would go on calling.
// A store that this process has opened is therefore emptied instead, and takes a new key when it is opened again.
const openInstances = new Map<string, MMKV>();

function openInstance(storeId: string, encryptionKey?: string): MMKV {
  const existingInstance = openInstances.get(storeId);
  if (existingInstance) {
    if (encryptionKey) {
      existingInstance.encrypt(encryptionKey, ENCRYPTION_TYPE);
    }
    return existingInstance;
  }
  const instance = createMMKV({id: storeId, encryptionKey, encryptionType: ENCRYPTION_TYPE});
  openInstances.set(storeId, instance);
  return instance;
}

export const keyValueStorage: KeyValueStorage = {
  openStore(storeId, encryptionKey) {
    const instance = openInstance(storeId, encryptionKey);
    return {
      getItem: key => instance.getString(key) ?? null,
      setItem: (key, value) => instance.set(key, value),
      removeItem: key => void instance.remove(key),
      getAllKeys: () => instance.getAllKeys(),
    };
  },

  deleteStore(storeId) {
    const instance = openInstances.get(storeId);
    if (instance) {
      instance.clearAll();
    } else {
      deleteMMKV(storeId);
    }
  },
};
