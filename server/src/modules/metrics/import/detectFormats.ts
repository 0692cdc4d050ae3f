import {filterInBatches, mapInBatches} from '../../../csv/batches.ts';
import type {CsvRow} from '../../../csv/readCsv.ts';
import {AmbiguityError} from './AmbiguityError.ts';
import {DATE_ORDERS, dependsOnDateOrder, parseDate, type DateOrder} from './parseDate.ts';
import {DECIMAL_MARKS, findUnit, isNumberText, parseNumber, type DecimalMark} from './parseNumber.ts';
import {getCell, type Column} from './table.ts';

interface FormatChoice<Format> {
  field: 'dateOrder' | 'decimalMark';
  formats: readonly [Format, ...Format[]];
  parseCell(text: string, format: Format): string | number | undefined;
}

/** Returns the format that reads the most cells. Throws `AmbiguityError` if several do and they disagree on a cell. */
async function detectFormat<Format extends string>(
  rows: CsvRow[],
  column: Column,
  {field, formats, parseCell}: FormatChoice<Format>,
): Promise<Format> {
  const parsedCounts: number[] = [];
  for (const format of formats) {
    const parsedRows = await filterInBatches(rows, row => parseCell(getCell(row, column), format) !== undefined);
    parsedCounts.push(parsedRows.length);
  }
  const candidates = formats.filter((_format, index) => parsedCounts[index] === Math.max(...parsedCounts));

  function assertUnambiguous(row: CsvRow): void {
    const text = getCell(row, column);
    const options = candidates.flatMap(format => {
      const result = parseCell(text, format);
      return result === undefined ? [] : [{value: format, example: String(result)}];
    });
    if (new Set(options.map(option => option.example)).size > 1) {
      throw new AmbiguityError({field, ambiguousCell: {rowNumber: row.rowNumber, text}, options});
    }
  }

  if (candidates.length > 1) {
    await mapInBatches(rows, assertUnambiguous);
  }
  return candidates[0] ?? formats[0];
}

export async function detectDateOrder(rows: CsvRow[], column: Column): Promise<DateOrder> {
  const affectedRows = await filterInBatches(rows, row => dependsOnDateOrder(getCell(row, column)));
  return detectFormat(affectedRows, column, {field: 'dateOrder', formats: DATE_ORDERS, parseCell: parseDate});
}

export async function detectDecimalMark(rows: CsvRow[], column: Column): Promise<DecimalMark> {
  const affectedRows = await filterInBatches(rows, row => /[.,]/.test(getCell(row, column)));
  return detectFormat(affectedRows, column, {field: 'decimalMark', formats: DECIMAL_MARKS, parseCell: parseNumber});
}

/** Resolves with the unit of the first number that has one. */
export async function detectUnit(rows: CsvRow[], column: Column): Promise<string | undefined> {
  const units = await mapInBatches(rows, row => {
    const text = getCell(row, column);
    const unit = findUnit(text);
    return unit && isNumberText(text) ? unit : undefined;
  });
  return units.find(Boolean);
}
