import {createCsvRowsError, quoteCell, type CsvRowError} from '../../../csv/csvErrors.ts';
import {mapInBatches} from '../../../csv/batches.ts';
import type {CsvRow} from '../../../csv/readCsv.ts';
import {MAX_NAME_LENGTH} from '../../../limits.ts';
import {MAX_ABSOLUTE_VALUE} from '../schemas.ts';
import {createTimeParser} from '../timeZones.ts';
import {getPointIdentity, type Point} from '../writePoints.ts';
import {detectDateOrder, detectDecimalMark, detectUnit} from './detectFormats.ts';
import {isDateText, parseDate} from './parseDate.ts';
import {findUnit, isMissingValue, parseNumber} from './parseNumber.ts';
import type {ImportFields} from './schemas.ts';
import type {ColumnSelection} from './selectColumns.ts';
import {getCell, type Table} from './table.ts';

const TOTAL_CAPTION = /^((grand |sub-?)?totals?|sum):?$/i;

export interface RowPoint extends Point {
  rowNumber: number;
}

/** Matches a row without a value, a row of units or totals, and a repeated header. */
export function isSkippedRow(row: CsvRow, {dateColumn, valueColumn}: ColumnSelection): boolean {
  const dateText = getCell(row, dateColumn);
  const valueText = getCell(row, valueColumn);
  if (isMissingValue(valueText) || (dateText === '' && !/\d/.test(valueText))) {
    // A row with another separator has its date and value in one cell, and must be reported.
    return !/^\d/.test(dateText) || isDateText(dateText);
  }
  return dateText === dateColumn.name || (!/\d/.test(dateText) && row.cells.some(cell => TOTAL_CAPTION.test(cell)));
}

async function createRowReader(
  {rows, columns}: Table,
  {dateColumn, valueColumn, labelColumn}: ColumnSelection,
  fields: ImportFields,
  timeZone: string,
): Promise<(row: CsvRow) => RowPoint | CsvRowError> {
  const dateOrder = fields.dateOrder ?? (await detectDateOrder(rows, dateColumn));
  const decimalMark = fields.decimalMark ?? (await detectDecimalMark(rows, valueColumn));
  const fileUnit = await detectUnit(rows, valueColumn);
  const parseTime = createTimeParser(timeZone);
  const rowNumbersByIdentity = new Map<string, number>();

  return row => {
    const {rowNumber, cells} = row;
    const dateText = getCell(row, dateColumn);
    const valueText = getCell(row, valueColumn);
    const label = labelColumn ? getCell(row, labelColumn).normalize().replace(/\s+/g, ' ') : '';
    const isoTime = parseDate(dateText, dateOrder);
    const value = parseNumber(valueText, decimalMark);
    if (cells.slice(columns.length).some(Boolean)) {
      return {rowNumber, message: 'There are more cells than columns. Put a value with a comma in quotation marks.'};
    }
    if (isoTime === undefined) {
      const cause = dateText ? `${quoteCell(dateText)} cannot be read as a date.` : 'The date is missing.';
      return {rowNumber, message: `${cause} Write it like 2026-03-15.`};
    }
    if (value === undefined) {
      return {rowNumber, message: `${quoteCell(valueText)} is not a number with a decimal ${decimalMark}.`};
    }
    if (Math.abs(value) >= MAX_ABSOLUTE_VALUE) {
      return {rowNumber, message: `${quoteCell(valueText)} is too large. A value can have up to 18 digits.`};
    }
    if ((findUnit(valueText) ?? fileUnit) !== fileUnit) {
      return {rowNumber, message: `${quoteCell(valueText)} is not in ${fileUnit}. Each unit needs its own metric.`};
    }
    if (label.length > MAX_NAME_LENGTH) {
      return {rowNumber, message: `The label is longer than ${MAX_NAME_LENGTH} characters.`};
    }
    const point = {rowNumber, metricKey: fields.metricKey, value, label, ...parseTime(isoTime)};
    const identity = getPointIdentity(point);
    const earlierRowNumber = rowNumbersByIdentity.get(identity);
    if (earlierRowNumber) {
      const keyName = labelColumn ? 'date and label' : 'date';
      return {rowNumber, message: `Row ${earlierRowNumber} has the same ${keyName}. Keep one of them, or add them up.`};
    }
    rowNumbersByIdentity.set(identity, rowNumber);
    return point;
  };
}

/** Returns one point per row of `table`, or throws an error that names each faulty row in the user's words. */
export async function readPoints(
  table: Table,
  selection: ColumnSelection,
  fields: ImportFields,
  timeZone: string,
): Promise<RowPoint[]> {
  const results = await mapInBatches(table.rows, await createRowReader(table, selection, fields, timeZone));
  const rowErrors = results.filter(result => 'message' in result);
  if (rowErrors.length > 0) {
    throw createCsvRowsError(rowErrors);
  }
  return results.filter(result => 'value' in result);
}
