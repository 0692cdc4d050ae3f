import '../../test/nativeFileMocks';
import {CachesDirectoryPath, unlink} from '@dr.pogodin/react-native-fs';
import {randomBytes, randomUUID} from 'node:crypto';
import {createLocalFiles} from '../services/storage/localFiles';
import {cryptography} from './cryptography';
import {fileStore} from './fileStore';

async function createFile(text, path = `${fileStore.temporaryDirectory}/${randomUUID()}`) {
  await fileStore.appendBytes(path, Buffer.from(text));
  return path;
}

test.each([
  {offset: 1, byteCount: 2, expected: 'bc'},
  {offset: 3, byteCount: 10, expected: 'de'},
  {offset: 5, byteCount: 10, expected: ''},
])('reads "$expected" for $byteCount bytes at offset $offset', async ({offset, byteCount, expected}) => {
  const bytes = await fileStore.readBytes(await createFile('abcde'), offset, byteCount);

  expect(Buffer.from(bytes).toString()).toBe(expected);
});

test('lists a missing directory as empty', async () => {
  expect(await fileStore.listDirectory(`${fileStore.persistentDirectory}/missing`)).toEqual([]);
});

test('ignores the removal of a missing path', async () => {
  await expect(fileStore.removePath(`${fileStore.persistentDirectory}/missing`)).resolves.toBeUndefined();
});

test('rejects when an existing file cannot be removed', async () => {
  const path = await createFile('minutes');
  unlink.mockRejectedValueOnce(new Error('EPERM'));

  await expect(fileStore.removePath(path)).rejects.toThrow('EPERM');
});

test('overwrites the destination of a move', async () => {
  const destinationPath = await createFile('old');

  await fileStore.moveFile(await createFile('new'), destinationPath);

  expect(await fileStore.readText(destinationPath)).toBe('new');
});

test("removes the libraries' plaintext copies with the temporary directory", async () => {
  for (const fileName of ['rnfb-form-tmp42', 'rn_image_picker_lib_temp_7.jpg', 'unrelated']) {
    await createFile('content', `${CachesDirectoryPath}/${fileName}`);
  }

  await fileStore.removePath(fileStore.temporaryDirectory);

  expect(await fileStore.listDirectory(CachesDirectoryPath)).toEqual(['unrelated']);
});

test('encodes the path in an image URI', async () => {
  expect(await fileStore.getImageUri('/cache/50% #1.png')).toBe('file:///cache/50%25%20%231.png');
});

test.each([0, 1_048_576, 2_500_000])('restores a file of %i bytes from its encrypted chunks', async sizeBytes => {
  const localFiles = createLocalFiles({fileStore, cryptography});
  const sourcePath = localFiles.createTemporaryPath();
  await fileStore.appendBytes(sourcePath, randomBytes(sizeBytes));

  const restoredPath = await localFiles.decryptFile(await localFiles.encryptFile(sourcePath, 'offline'));

  expect(await fileStore.computeSha256(restoredPath)).toBe(await fileStore.computeSha256(sourcePath));
});
