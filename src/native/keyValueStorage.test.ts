import {createMMKV, deleteMMKV} from 'react-native-mmkv';
import {keyValueStorage} from './keyValueStorage';

jest.mock('react-native-mmkv', () => ({createMMKV: jest.fn(), deleteMMKV: jest.fn()}));

const instance = {getString: jest.fn(), clearAll: jest.fn(), encrypt: jest.fn()};

beforeEach(() => {
  jest.clearAllMocks();
  createMMKV.mockReturnValue(instance);
});

test('opens an encrypted store with AES-256', () => {
  keyValueStorage.openStore('cache', 'key');

  expect(createMMKV).toHaveBeenCalledWith({id: 'cache', encryptionKey: 'key', encryptionType: 'AES-256'});
});

test('returns null for a missing key', () => {
  expect(keyValueStorage.openStore('preferences').getItem('theme')).toBeNull();
});

test('deletes the files of a store that is not open', () => {
  keyValueStorage.deleteStore('closed');

  expect(deleteMMKV).toHaveBeenCalledWith('closed');
});

test('empties an open store without freeing its native instance', () => {
  keyValueStorage.openStore('outbox', 'key');

  keyValueStorage.deleteStore('outbox');

  expect(instance.clearAll).toHaveBeenCalled();
  expect(deleteMMKV).not.toHaveBeenCalled();
});

test('applies the new key when a deleted store is opened again', () => {
  keyValueStorage.openStore('profile', 'first key');
  keyValueStorage.deleteStore('profile');

  keyValueStorage.openStore('profile', 'second key');

  expect(instance.encrypt).toHaveBeenCalledWith('second key', 'AES-256');
});
