// Release 1.0.0 wrote these values. They are never regenerated: a change of format needs a new version or a migration.
import {text} from 'node:stream/consumers';
import {fileURLToPath} from 'node:url';
import {expect, test} from 'vitest';
import {decryptSecret} from '../keys.ts';
import {createDiskStorage} from './diskStorage.ts';
import {createFileStorage} from './fileStorage.ts';

const MASTER_KEY = Buffer.alloc(32, 7);
const STORAGE_DIRECTORY = fileURLToPath(new URL('../../test/fixtures/storage-1.0.0', import.meta.url));

test('a file of two chunks from release 1.0.0 reads back', async () => {
  const fileStorage = createFileStorage(createDiskStorage(STORAGE_DIRECTORY), MASTER_KEY);

  const content = fileStorage.readFile({storageKey: 'v1/8f/8f599d91-0c24-40ed-9331-2dd534d38cb6', sizeBytes: 66_000});

  expect(await text(content)).toBe('0123456789'.repeat(6600));
});

test('a secret from release 1.0.0 decrypts', () => {
  const secret = decryptSecret(MASTER_KEY, 'owner', 'cbADmi7VVmW9oP9/pX3uKZMCAiZRxvtNEA8oUehBtgF/FyxYZ0R9k4Y=');

  expect(secret).toBe('client secret');
});
