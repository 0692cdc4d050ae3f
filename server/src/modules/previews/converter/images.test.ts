import sharp from 'sharp';
import {expect, test} from 'vitest';
import {convertUpload} from '../../../../test/previews/conversions.ts';
import {
  createBmp,
  createImage,
  createRotatedJpeg,
  createSvg,
  createTwoPageTiff,
  getHalfColours,
  ROTATED_HEIC,
} from '../../../../test/previews/imageFixtures.ts';
import {MAX_RENDITION_DIMENSION} from '../limits.ts';

function createBlankPng(width, height) {
  return sharp(Buffer.alloc(width * height), {raw: {width, height, channels: 1}})
    .toColourspace('b-w')
    .png({compressionLevel: 1})
    .toBuffer();
}

test.each([
  ['a JPEG with an EXIF rotation', 'photo.jpg', await createRotatedJpeg()],
  ['a rotated HEIC photo', 'photo.heic', ROTATED_HEIC],
  ['a HEIC photo named .jpg', 'photo.jpg', ROTATED_HEIC],
])('%s previews upright', async (_title, filename, content) => {
  const {preview} = await convertUpload(filename, content);

  const {width, height, orientation} = await sharp(preview).metadata();
  expect({width, height, orientation}).toEqual({width: 64, height: 128, orientation: undefined});
  expect(await getHalfColours(preview)).toEqual(['red', 'blue']);
});

test.each(['png', 'gif', 'webp', 'avif', 'tiff'])('the rendition of a %s file shows its picture', async format => {
  const {preview} = await convertUpload(`picture.${format}`, await createImage(format));

  expect(await getHalfColours(preview)).toEqual(['red', 'blue']);
});

test('the rendition of a multi-page TIFF shows every page', async () => {
  const {preview} = await convertUpload('scan.tif', await createTwoPageTiff());

  expect(await getHalfColours(preview)).toEqual(['red', 'blue']);
});

test('the transparent part of an SVG is white', async () => {
  const {preview} = await convertUpload('logo.svg', createSvg('<rect width="1" height="1" fill="red"/>'));

  expect(await getHalfColours(preview)).toEqual(['red', 'white']);
});

test('a BMP is passed on unchanged', async () => {
  const {document} = await convertUpload('plan.bmp', createBmp(32, 32));

  expect(document).toMatchObject({previewKind: 'image', previewMimeType: 'image/bmp', previewSha256: document.sha256});
});

test('a large image is scaled down', async () => {
  const {preview} = await convertUpload('panorama.png', await createBlankPng(2 * MAX_RENDITION_DIMENSION, 100));

  expect(await sharp(preview).metadata()).toMatchObject({width: MAX_RENDITION_DIMENSION, height: 50});
});

test.each([
  ['a PNG of more than 100 megapixels', 'map.png', () => createBlankPng(10_001, 10_000)],
  ['a BMP larger than a rendition', 'map.bmp', () => createBmp(MAX_RENDITION_DIMENSION, MAX_RENDITION_DIMENSION + 1)],
  ['a truncated HEIC', 'photo.heic', () => ROTATED_HEIC.subarray(0, 200)],
])('%s fails to convert', async (_title, filename, createContent) => {
  const {document} = await convertUpload(filename, await createContent());

  expect(document.previewStatus).toBe('failed');
});
