import {copyFile, readFile} from 'node:fs/promises';
import {fileTypeFromBuffer} from 'file-type';
import sharp, {type Sharp, type SharpOptions} from 'sharp';
import {MAX_PIXEL_COUNT, MAX_RENDITION_DIMENSION} from '../limits.ts';
import type {ConverterRequest} from './protocol.ts';

// By default sharp also fails on warnings, which ordinary photos from some phones raise.
const INPUT_OPTIONS: SharpOptions = {limitInputPixels: MAX_PIXEL_COUNT, failOn: 'error', autoOrient: true};
const SVG_DIMENSION = 2048;
const PAGE_GAP = 16;
const BMP_WIDTH_OFFSET = 18;
const BMP_HEIGHT_OFFSET = 22;

function assertPixelCount(width: number, height: number, maxPixelCount: number): void {
  if (Math.abs(width * height) > maxPixelCount) {
    throw new Error(`image of ${width} × ${height} exceeds ${maxPixelCount} pixels`);
  }
}

function shrinkImage(image: Sharp, maxWidth = MAX_RENDITION_DIMENSION, maxHeight = MAX_RENDITION_DIMENSION): Sharp {
  return image.resize(maxWidth, maxHeight, {fit: 'inside', withoutEnlargement: true});
}

/** libheif applies the file's rotation. `all` gives the dimensions before any pixel is decoded. */
async function loadHeic(content: Buffer): Promise<Sharp> {
  const {default: decodeHeic} = await import('heic-decode');
  const [image] = await decodeHeic.all({buffer: content});
  if (!image) {
    throw new Error('HEIC file holds no image');
  }
  assertPixelCount(image.width, image.height, MAX_PIXEL_COUNT);
  const {data, width, height} = await image.decode();
  return shrinkImage(sharp(data, {raw: {width, height, channels: 4}}));
}

/** Lays the pages of a scan out in a grid that is about twice as high as it is wide. */
async function joinPages(content: Buffer, pageCount: number): Promise<Sharp> {
  const columnCount = Math.ceil(Math.sqrt(pageCount / 2));
  const rowCount = Math.ceil(pageCount / columnCount);
  const getCellDimension = (cellCount: number): number => Math.floor(MAX_RENDITION_DIMENSION / cellCount) - PAGE_GAP;
  const pages: Buffer[] = [];
  for (let page = 0; page < pageCount; page += 1) {
    const image = sharp(content, {...INPUT_OPTIONS, page});
    pages.push(await shrinkImage(image, getCellDimension(columnCount), getCellDimension(rowCount)).png().toBuffer());
  }
  return sharp(pages, {join: {across: columnCount, shim: PAGE_GAP, background: 'lightgrey'}});
}

async function loadImage(content: Buffer): Promise<Sharp> {
  const image = sharp(content, INPUT_OPTIONS);
  const {format, pages: pageCount = 1} = await image.metadata();
  if (format === 'svg') {
    return image.resize(SVG_DIMENSION, SVG_DIMENSION, {fit: 'inside'});
  }
  return format === 'tiff' && pageCount > 1 ? joinPages(content, pageCount) : shrinkImage(image);
}

/** Writes an upright JPEG without metadata. The content selects the decoder, because iOS may name a HEIC file .jpg. */
export async function convertImage({inputPath, outputPath}: ConverterRequest): Promise<void> {
  // An SVG that is loaded from a Buffer has no base URL, so it cannot include another file.
  const content = await readFile(inputPath);
  const fileType = await fileTypeFromBuffer(content);
  if (fileType?.ext === 'bmp') {
    // sharp cannot read BMP but both phone platforms can, so it is passed on if it is no larger than a rendition.
    const [width, height] = [content.readInt32LE(BMP_WIDTH_OFFSET), content.readInt32LE(BMP_HEIGHT_OFFSET)];
    assertPixelCount(width, height, MAX_RENDITION_DIMENSION ** 2);
    await copyFile(inputPath, outputPath);
    return;
  }
  const image = fileType?.ext === 'heic' ? await loadHeic(content) : await loadImage(content);
  await image.flatten({background: 'white'}).jpeg({quality: 85, chromaSubsampling: '4:4:4'}).toFile(outputPath);
}
