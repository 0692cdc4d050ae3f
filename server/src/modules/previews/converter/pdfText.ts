import {readFile, writeFile} from 'node:fs/promises';
import {getDocumentProxy} from 'unpdf';
import {MAX_EXTRACTED_TEXT_SIZE_BYTES} from '../limits.ts';
import type {ConverterRequest} from './protocol.ts';

/** Reads page by page, so that a very long document ends at the size limit instead of the timeout. */
export async function convertPdfToText({inputPath, outputPath}: ConverterRequest): Promise<void> {
  const pdf = await getDocumentProxy(new Uint8Array(await readFile(inputPath)));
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
