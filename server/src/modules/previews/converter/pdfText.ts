import {readFile, writeFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {getDocument, type PDFPageProxy} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {MAX_EXTRACTED_TEXT_SIZE_BYTES} from '../limits.ts';
import type {ConverterRequest} from './protocol.ts';

// Text in a CJK font that is not embedded cannot be decoded without these character maps.
const CMAP_DIRECTORY = fileURLToPath(new URL('cmaps/', import.meta.resolve('pdfjs-dist/package.json')));
const MIN_WORD_GAP_IN_EMS = 0.15;

/** pdf.js reports the space between two runs only when the second is to the right, so this adds the right-to-left one. */
async function readPageText(page: PDFPageProxy): Promise<string> {
  const {items} = await page.getTextContent();
  const runs = items.filter(item => 'str' in item).map(item => ({...item, left: Number(item.transform[4])}));
  return runs
    .map(({str, left, width, height, hasEOL}, index) => {
      const leftwardGap = (runs[index - 1]?.left ?? left) - (left + width);
      return (leftwardGap > MIN_WORD_GAP_IN_EMS * height ? ' ' : '') + str + (hasEOL ? '\n' : '');
    })
    .join('');
}

/** Reads page by page, so that a very long document ends at the size limit instead of the timeout. */
export async function convertPdfToText({inputPath, outputPath}: ConverterRequest): Promise<void> {
  const pdf = await getDocument({data: new Uint8Array(await readFile(inputPath)), cMapUrl: CMAP_DIRECTORY}).promise;
  let text = '';
  for (let pageNumber = 1; pageNumber <= pdf.numPages && text.length < MAX_EXTRACTED_TEXT_SIZE_BYTES; pageNumber += 1) {
    text += `${await readPageText(await pdf.getPage(pageNumber))}\n`;
  }
  await writeFile(outputPath, text);
}
