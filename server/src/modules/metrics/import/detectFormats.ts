import type {CsvRow} from '../../../csv/readCsv.ts';
import {AmbiguityError} from './AmbiguityError.ts';
import {DATE_ORDERS, dependsOnDateOrder, parseDate, type DateOrder} from './parseDate.ts';
import {DECIMAL_MARKS, parseNumber, type DecimalMark} from './parseNumber.ts';
import {getCell, type Column} from './table.ts';

interface FormatChoice<Format> {
  field: 'dateOrder' | 'decimalMark';
  formats: readonly [Format, ...Format[]];
  parseCell(text: string, format: Format): string | number | undefined;
}

/** Returns the format that reads the most cells. Throws `AmbiguityError` if several do and they disagree on a cell. */
function detectFormat<Format extends string>(
  rows: CsvRow[],
  column: Column,
  {field, formats, parseCell}: FormatChoice<Format>,
): Format {
  const attempts = formats.map(format => {
    const results = rows.map(row => parseCell(getCell(row, column), format));
    return {format, results, parsedCount: results.filter(result => result !== undefined).length};
  });
  const maxParsedCount = Math.max(...attempts.map(attempt => attempt.parsedCount));
  const candidates = attempts.filter(attempt => attempt.parsedCount === maxParsedCount);

  for (const [index, row] of candidates.length > 1 ? rows.entries() : []) {
    const options = candidates
      .filter(({results}) => results[index] !== undefined)
      .map(({format, results}) => ({value: format, example: String(results[index])}));
    if (new Set(options.map(option => option.example)).size > 1) {
      throw new AmbiguityError({field, ambiguousCell: {rowNumber: row.rowNumber, text: getCell(row, column)}, options});
    }
  }
  return candidates[0]?.format ?? formats[0];
}

export function detectDateOrder(rows: CsvRow[], column: Column): DateOrder {
  const affectedRows = rows.filter(row => dependsOnDateOrder(getCell(row, column)));
  return detectFormat(affectedRows, column, {field: 'dateOrder', formats: DATE_ORDERS, parseCell: parseDate});
}

export function detectDecimalMark(rows: CsvRow[], column: Column): DecimalMark {
  const affectedRows = rows.filter(row => /[.,]/.test(getCell(row, column)));
  return detectFormat(affectedRows, column, {field: 'decimalMark', formats: DECIMAL_MARKS, parseCell: parseNumber});
}
