import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecureStore} from '../types/nativeServices';

const toServiceName = (key: string): string => `portico.${key}`;

export const secureStore: SecureStore = {
  async getItem(key) {
    const credentials = await getGenericPassword({service: toServiceName(key)});
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    await setGenericPassword(key, value, {
      service: toServiceName(key),
      // A token refresh can finish after the screen has locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async removeItem(key) {
    await resetGenericPassword({service: toServiceName(key)});
  },
};
