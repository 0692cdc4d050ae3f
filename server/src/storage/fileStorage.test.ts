import {randomBytes} from 'node:crypto';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buffer} from 'node:stream/consumers';
import fc from 'fast-check';
import {afterAll, expect, test} from 'vitest';
import {CHUNK_SIZE_BYTES, ENCRYPTED_CHUNK_SIZE_BYTES} from './chunkCipher.ts';
import {createDiskStorage} from './diskStorage.ts';
import {createFileStorage} from './fileStorage.ts';

const storageDirectory = await mkdtemp(path.join(tmpdir(), 'portico-storage-'));
const fileStorage = createFileStorage(createDiskStorage(storageDirectory), randomBytes(32));

afterAll(() => rm(storageDirectory, {recursive: true}));

test.each([0, 1, CHUNK_SIZE_BYTES - 1, CHUNK_SIZE_BYTES, CHUNK_SIZE_BYTES + 1, 20 * CHUNK_SIZE_BYTES])(
  'a file of %i bytes reads back unchanged',
  async sizeBytes => {
    const content = randomBytes(sizeBytes);

    const file = await fileStorage.saveFile([content]);

    expect(content.equals(await buffer(fileStorage.readFile(file)))).toBe(true);
  },
);

test('any range reads back as that slice of the content', async () => {
  const content = randomBytes(3 * CHUNK_SIZE_BYTES + 100);
  const file = await fileStorage.saveFile([content]);
  const offsetArbitrary = fc.nat(content.length - 1);

  await fc.assert(
    fc.asyncProperty(offsetArbitrary, offsetArbitrary, async (firstOffset, secondOffset) => {
      const range = {start: Math.min(firstOffset, secondOffset), end: Math.max(firstOffset, secondOffset)};
      const actual = await buffer(fileStorage.readFile(file, range));
      expect(actual.equals(content.subarray(range.start, range.end + 1))).toBe(true);
    }),
    {seed: 1},
  );
});

test.each([
  ['a changed byte', blob => Buffer.concat([Buffer.from([blob[0] ^ 1]), blob.subarray(1)])],
  ['a missing last chunk', blob => blob.subarray(0, 2 * ENCRYPTED_CHUNK_SIZE_BYTES)],
  ['a missing first chunk', blob => blob.subarray(ENCRYPTED_CHUNK_SIZE_BYTES)],
])('reading fails on %s', async (_title, corruptBlob) => {
  const file = await fileStorage.saveFile([randomBytes(2 * CHUNK_SIZE_BYTES + 100)]);
  const blobPath = path.join(storageDirectory, file.storageKey);
  await writeFile(blobPath, corruptBlob(await readFile(blobPath)));

  await expect(buffer(fileStorage.readFile(file))).rejects.toThrow('file storage failed');
});
