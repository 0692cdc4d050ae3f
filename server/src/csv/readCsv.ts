import {isUtf8} from 'node:buffer';
import Papa from 'papaparse';
import {createFieldError, type ApiError} from '../http/ApiError.ts';
import {createCsvRowsError} from './csvErrors.ts';

// A tie goes to the earlier one. The comma is last because it also occurs in names and decimals.
const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 65_536;
// The row limit of a spreadsheet, which may be saved with all of its blank rows.
const MAX_ROW_NUMBER = 1_048_577;
// The parser pauses after this many cells, so that other requests run.
const MAX_BATCH_CELL_COUNT = 20_000;
const ENCODING_MESSAGE = 'This is not a CSV file in UTF-8. Save it as "CSV UTF-8" and try again.';

export interface CsvRow {
  /** As a spreadsheet numbers it: from 1, blank rows included. */
  rowNumber: number;
  cells: string[];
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

function findRowError(rowNumber: number, parseErrors: Papa.ParseError[]): ApiError | undefined {
  if (parseErrors.length > 0) {
    return createCsvRowsError([{rowNumber, message: 'A quotation mark is misplaced or never closed.'}]);
  }
  if (rowNumber > MAX_ROW_NUMBER) {
    return createFieldError('file', 'The file has over a million rows. Remove the blank ones, or split it.');
  }
  return undefined;
}

function parseRows(text: string, maxRowCount: number): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  let batchCellCount = 0;
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: detectSeparator(text),
      newline: '\n',
      // Fast mode splits the whole text before the first step, and again after each pause.
      fastMode: false,
      step({data, errors}, parser) {
        rowNumber += 1;
        batchCellCount += data.length;
        const cells = data.map(cell => cell.trim());
        if (cells.some(Boolean)) {
          rows.push({rowNumber, cells});
        }
        const error = findRowError(rowNumber, errors);
        if (error) {
          reject(error);
        }
        if (error || rows.length >= maxRowCount) {
          parser.abort();
        } else if (batchCellCount >= MAX_BATCH_CELL_COUNT) {
          batchCellCount = 0;
          parser.pause();
          setImmediate(() => parser.resume());
        }
      },
      complete: () => resolve(rows),
    });
  });
}

/**
 * Resolves with the non-blank rows of a delimited UTF-8 file, title and header rows included, with trimmed cells.
 * Reading stops after `maxRowCount` of them. The `fieldErrors` of a refusal are sentences for the user.
 */
export async function readCsvRows(content: Buffer, maxRowCount = Infinity): Promise<CsvRow[]> {
  if (!isUtf8(content) || content.includes(0)) {
    throw createFieldError('file', ENCODING_MESSAGE);
  }
  return parseRows(content.toString().replace(/\r\n?/g, '\n'), maxRowCount);
}
