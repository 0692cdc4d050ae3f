// Upright, every fixture is twice as high as it is wide: red above blue.
import sharp from 'sharp';

const SIDE_LENGTH = 64;

// Encoded with libheif as 128 × 64, red beside blue, with an `irot` property that turns it clockwise.
const ROTATED_HEIC_BASE64 =
  'AAAAHGZ0eXBoZWljAAAAAG1pZjFoZWljbWlhZgAAAUltZXRhAAAAAAAAACFoZGxyAAAAAAAAAABwaWN0AAAAAAAAAAAAAAAAAAAAAA5waXRtAAAA' +
  'AAABAAAAImlsb2MAAAAAREAAAQABAAAAAAFtAAEAAAAAAAAAMQAAACNpaW5mAAAAAAABAAAAFWluZmUCAAAAAAEAAGh2YzEAAAAAyWlwcnAAAACq' +
  'aXBjbwAAAHVodmNDAQNwAAAAAAAAAAAAHvAA/P34+AAADwMgAAEAGEABDAH//wNwAAADAJAAAAMAAAMAHroCQCEAAQAoQgEBA3AAAAMAkAAAAwAA' +
  'AwAeoBAgQWW6kkprmwIAAAMAAgAAAwACECIAAQAHRAHBcrAiQAAAABRpc3BlAAAAAAAAAIAAAABAAAAAEHBpeGkAAAAAAwgICAAAAAlpcm90AwAA' +
  'ABdpcG1hAAAAAAAAAAEAAQSBAoOEAAAAOW1kYXQAAAAtKAGvE4DmqHDT//4mlH/9WOeH6eXS0nm9lAH//WmpI/w0bf/rQTlKx//0pMC/';

export const ROTATED_HEIC = Buffer.from(ROTATED_HEIC_BASE64, 'base64');

function joinSquares(columnCount) {
  const squares = ['red', 'blue'].map(background => ({
    create: {width: SIDE_LENGTH, height: SIDE_LENGTH, channels: 3, background},
  }));
  return sharp(squares, {join: {across: columnCount}});
}

export function createImage(format) {
  return joinSquares(1).toFormat(format).toBuffer();
}

/** Its pixels lie on their side, and EXIF orientation 6 turns them clockwise. */
export function createRotatedJpeg() {
  return joinSquares(2).withMetadata({orientation: 6}).jpeg().toBuffer();
}

export async function createTwoPageTiff() {
  const raw = {width: SIDE_LENGTH, height: 2 * SIDE_LENGTH, channels: 3, pageHeight: SIDE_LENGTH};
  return sharp(await joinSquares(1).raw().toBuffer(), {raw})
    .tiff()
    .toBuffer();
}

export function createSvg(elements, width = 1, height = 2) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${elements}</svg>`;
}

/** A black bitmap of one bit per pixel. `width` is a multiple of 32. */
export function createBmp(width, height) {
  const pixelOffset = 62;
  const content = Buffer.alloc(pixelOffset + (width / 8) * height);
  content.write('BM');
  const fields = {2: content.length, 10: pixelOffset, 14: 40, 18: width, 22: height, 26: 0x10001};
  Object.entries(fields).forEach(([offset, value]) => content.writeUInt32LE(value, Number(offset)));
  return content;
}

/** Names the colour of the image's upper half and of its lower half, each sampled left of the centre. */
export async function getHalfColours(image) {
  const {data, info} = await sharp(image).raw().toBuffer({resolveWithObject: true});
  return [0.25, 0.75].map(heightFraction => {
    const offset = (Math.floor(info.height * heightFraction) * info.width + Math.floor(info.width / 4)) * info.channels;
    const channelBits = [...data.subarray(offset, offset + 3)].map(value => Number(value > 127)).join('');
    return {100: 'red', '001': 'blue', 111: 'white'}[channelBits];
  });
}
