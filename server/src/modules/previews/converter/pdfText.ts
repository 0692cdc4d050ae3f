import {readFile, writeFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {MAX_EXTRACTED_TEXT_SIZE_BYTES} from '../limits.ts';
import type {ConverterRequest} from './protocol.ts';

// Text in a CJK font that is not embedded cannot be decoded without these character maps.
const CMAP_DIRECTORY = fileURLToPath(new URL('cmaps/', import.meta.resolve('pdfjs-dist/package.json')));

/** Reads page by page, so that a very long document ends at the size limit instead of the timeout. */
export async function convertPdfToText({inputPath, outputPath}: ConverterRequest): Promise<void> {
  const pdf = await getDocument({data: new Uint8Array(await readFile(inputPath)), cMapUrl: CMAP_DIRECTORY}).promise;
  let text = '';
  for (let pageNumber = 1; pageNumber <= pdf.numPages && text.length < MAX_EXTRACTED_TEXT_SIZE_BYTES; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    for (const item of (await page.getTextContent()).items) {
      if ('str' in item) {
        text += item.hasEOL ? `${item.str}\n` : item.str;
      }
    }
    text += '\n';
  }
  await writeFile(outputPath, text);
}
