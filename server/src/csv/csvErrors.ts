import {ApiError, createFieldErrors} from '../http/ApiError.ts';

const MAX_REPORTED_ROW_COUNT = 100;
const MAX_QUOTED_LENGTH = 60;

export interface CsvRowError {
  rowNumber: number;
  /** A sentence that the app shows as it is. */
  message: string;
}

/** Refuses a file. `fieldErrors` has the key `row N` for each row, and `file` for the count of rows left out. */
export function createCsvRowsError(rowErrors: CsvRowError[]): ApiError {
  const entries = rowErrors
    .slice(0, MAX_REPORTED_ROW_COUNT)
    .map(({rowNumber, message}): [string, string] => [`row ${rowNumber}`, message]);
  if (rowErrors.length > MAX_REPORTED_ROW_COUNT) {
    const rowCount = rowErrors.length.toLocaleString('en');
    entries.unshift(['file', `${rowCount} rows need correcting. These are the first ${MAX_REPORTED_ROW_COUNT}.`]);
  }
  return createFieldErrors(entries);
}

export function quoteCell(cell: string): string {
  return cell.length > MAX_QUOTED_LENGTH ? `"${cell.slice(0, MAX_QUOTED_LENGTH).toWellFormed()}…"` : `"${cell}"`;
}
