import Papa from 'papaparse';
import {createFieldError} from '../http/ApiError.ts';
import {createCsvRowsError} from './csvErrors.ts';

// A tie goes to the earlier one. The comma is last because it also occurs in names and decimals.
const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 65_536;
// The row limit of a spreadsheet, which may be saved with all of its blank rows.
const MAX_ROW_NUMBER = 1_048_577;
const ENCODING_MESSAGE = 'This is not a CSV file in UTF-8. Save it as "CSV UTF-8" and try again.';

export interface CsvRow {
  /** As a spreadsheet numbers it: from 1, blank rows included. */
  rowNumber: number;
  cells: string[];
}

function decodeText(content: Buffer): string {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(content);
  } catch {
    throw createFieldError('file', ENCODING_MESSAGE);
  }
}

/** Counts the longest sequence of rows that `separator` splits. Only the real one splits the header and the data. */
function countSplitRows(sample: string, separator: string): number {
  const {data: rows} = Papa.parse<string[]>(sample, {delimiter: separator, newline: '\n', skipEmptyLines: 'greedy'});
  let rowCount = 0;
  let maxRowCount = 0;
  for (const cells of rows) {
    rowCount = cells.length > 1 ? rowCount + 1 : 0;
    maxRowCount = Math.max(maxRowCount, rowCount);
  }
  return maxRowCount;
}

function detectSeparator(text: string): string {
  const rowCounts = SEPARATORS.map(separator => countSplitRows(text.slice(0, SAMPLE_LENGTH), separator));
  return SEPARATORS[rowCounts.indexOf(Math.max(...rowCounts))] ?? ',';
}

/**
 * Returns the non-blank rows of a delimited UTF-8 file, title and header rows included, with trimmed cells.
 * Reading stops after `maxRowCount` of them. The `fieldErrors` of a refusal are sentences for the user.
 */
export function readCsvRows(content: Buffer, maxRowCount = Infinity): CsvRow[] {
  if (content.includes(0)) {
    throw createFieldError('file', ENCODING_MESSAGE);
  }
  const text = decodeText(content).replace(/\r\n?/g, '\n');
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: detectSeparator(text),
    newline: '\n',
    // Fast mode splits the whole text before the first step, so it cannot stop early.
    fastMode: false,
    step({data, errors}, parser) {
      rowNumber += 1;
      if (errors.length > 0) {
        throw createCsvRowsError([{rowNumber, message: 'A quotation mark is misplaced or never closed.'}]);
      }
      if (rowNumber > MAX_ROW_NUMBER) {
        throw createFieldError('file', 'The file has over a million rows. Remove the blank ones, or split it.');
      }
      const cells = data.map(cell => cell.trim());
      if (cells.some(Boolean)) {
        rows.push({rowNumber, cells});
      }
      if (rows.length >= maxRowCount) {
        parser.abort();
      }
    },
  });
  return rows;
}
