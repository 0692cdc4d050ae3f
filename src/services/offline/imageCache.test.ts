import {createMemoryDevice} from '../../../dev/memory/createMemoryDevice';
import {createLocalFiles} from '../storage/localFiles';
import {createImageCache, MAX_IMAGE_COUNT} from './imageCache';

const IMAGE_PATH = '/app/temporary/photo.jpeg';

function createTestCache(content = Buffer.from('pixels')) {
  const {nativeServices, files} = createMemoryDevice();
  const localFiles = createLocalFiles(nativeServices);
  files.set(IMAGE_PATH, new Uint8Array(content));
  return {files, localFiles, imageCache: createImageCache(localFiles)};
}

test('a cached image of several chunks decrypts to its content', async () => {
  const content = Buffer.alloc(2_500_000, 'pixels');
  const {files, localFiles, imageCache} = createTestCache(content);

  await imageCache.addImage('version', IMAGE_PATH);

  expect(content.equals(files.get(await localFiles.decryptFile(imageCache.findImage('version'))))).toBe(true);
});

test('the oldest image is evicted at the limit', async () => {
  const {files, imageCache} = createTestCache();

  for (let index = 0; index <= MAX_IMAGE_COUNT; index += 1) {
    await imageCache.addImage(`version-${index}`, IMAGE_PATH);
  }

  expect(imageCache.findImage('version-0')).toBeUndefined();
  expect([...files.keys()].filter(path => path !== IMAGE_PATH)).toHaveLength(MAX_IMAGE_COUNT);
});

test('an image that is being added while the cache is cleared is not kept', async () => {
  const {files, imageCache} = createTestCache();

  await Promise.all([imageCache.addImage('version', IMAGE_PATH), imageCache.clearImages()]);

  expect([...files.keys()]).toEqual([IMAGE_PATH]);
});
