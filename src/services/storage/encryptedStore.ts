import type {KeyValueStore, NativeServices} from '../../types/nativeServices';

const KEY_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const KEY_LENGTH = 32;

/** JSON values under a random key that the keychain holds. While it is not open, reads and writes do nothing. */
export interface EncryptedStore {
  open(): Promise<void>;
  readValue<Value>(key: string): Value | undefined;
  writeValue(key: string, value: unknown): void;
  removeValue(key: string): void;
  /** The length of the value's JSON, or 0 when `key` is absent. */
  getValueLength(key: string): number;
  listKeys(): string[];
  /** Deletes the values and their encryption key. */
  destroy(): Promise<void>;
}

export function createEncryptedStore(
  {secureStore, keyValueStorage, cryptography}: NativeServices,
  storeId: string,
): EncryptedStore {
  const keychainKey = `store-key.${storeId}`;
  let store: KeyValueStore | undefined;

  async function createEncryptionKey(): Promise<string> {
    // Values left without their key, as after a restore from a backup, can never be read.
    keyValueStorage.deleteStore(storeId);
    const encryptionKey = Array.from(
      cryptography.generateRandomBytes(KEY_LENGTH),
      byte => KEY_ALPHABET[byte % KEY_ALPHABET.length],
    ).join('');
    await secureStore.setItem(keychainKey, encryptionKey);
    return encryptionKey;
  }

  return {
    async open() {
      const encryptionKey = (await secureStore.getItem(keychainKey)) ?? (await createEncryptionKey());
      store = keyValueStorage.openStore(storeId, encryptionKey);
    },
    readValue(key) {
      const json = store?.getItem(key);
      return json ? JSON.parse(json) : undefined;
    },
    writeValue: (key, value) => store?.setItem(key, JSON.stringify(value)),
    removeValue: key => store?.removeItem(key),
    getValueLength: key => store?.getItem(key)?.length ?? 0,
    listKeys: () => store?.getAllKeys() ?? [],
    async destroy() {
      store = undefined;
      keyValueStorage.deleteStore(storeId);
      await secureStore.removeItem(keychainKey);
    },
  };
}
