import type {CsvRow} from '../../../csv/readCsv.ts';
import {createFieldError} from '../../../http/ApiError.ts';
import {MAX_NAME_LENGTH} from '../../../limits.ts';
import {isDateText} from './parseDate.ts';
import {isNumberText} from './parseNumber.ts';

const MAX_TITLE_ROW_COUNT = 100;
const MAX_COLUMN_COUNT = 500;
const DATE_HEADER = /^(date|day|week|month|quarter|year|period|time|timestamp|datetime|ts|ds|datum|fecha)$/i;

export interface Column {
  index: number;
  name: string;
}

export interface Table {
  columns: Column[];
  /** Without the title and the header. */
  rows: CsvRow[];
}

export function getCell(row: CsvRow, column: Column): string {
  return row.cells[column.index] ?? '';
}

export function isDateHeader(text: string): boolean {
  return DATE_HEADER.test(text);
}

function isTextRow({cells}: CsvRow): boolean {
  return !cells.some(cell => isDateText(cell) || isNumberText(cell));
}

function hasDateAndNumber({cells}: CsvRow): boolean {
  const numberCount = cells.filter(isNumberText).length;
  // A year is both a date and a number, and then needs another number beside it.
  return cells.some(cell => isDateText(cell) && numberCount > (isNumberText(cell) ? 1 : 0));
}

function countFilledCells({cells}: CsvRow): number {
  return cells.filter(Boolean).length;
}

/** Of the text rows above the data, the header is the last that names a date column, or else the last of the widest. */
function findHeader(leadingRows: CsvRow[]): CsvRow | undefined {
  const firstDataIndex = leadingRows.findIndex(hasDateAndNumber);
  const textRows = leadingRows.slice(0, firstDataIndex === -1 ? undefined : firstDataIndex).filter(isTextRow);
  const maxCellCount = Math.max(...textRows.map(countFilledCells));
  return (
    textRows.findLast(row => row.cells.some(isDateHeader)) ??
    textRows.findLast(row => countFilledCells(row) === maxCellCount)
  );
}

/** Gives each column a distinct name, also where the header is blank or repeats one. */
function nameColumns(headerCells: string[]): Column[] {
  const names = headerCells.map(cell => cell.replace(/\s+/g, ' ').slice(0, MAX_NAME_LENGTH).toWellFormed().trim());
  return names.map((name, index) => {
    const distinctName = names.indexOf(name) === index ? name : `${name} (column ${index + 1})`;
    return {index, name: name === '' ? `Column ${index + 1}` : distinctName};
  });
}

/** Separates the data from the header and any title above it. A file needs neither. */
export function toTable(csvRows: CsvRow[]): Table {
  const leadingRows = csvRows.slice(0, MAX_TITLE_ROW_COUNT);
  if (leadingRows.some(row => row.cells.length > MAX_COLUMN_COUNT)) {
    throw createFieldError('file', `The file has more than ${MAX_COLUMN_COUNT} columns. Remove those you do not need.`);
  }
  const header = findHeader(leadingRows);
  const rows = header ? csvRows.slice(csvRows.indexOf(header) + 1) : csvRows;
  const [firstRow] = rows;
  if (!firstRow) {
    throw createFieldError('file', 'The file has no rows with a date and a value.');
  }
  const columns = nameColumns(header && header.cells.length > 1 ? header.cells : firstRow.cells.map(() => ''));
  if (columns.length < 2) {
    throw createFieldError('file', 'The file needs a column of dates and a column of values.');
  }
  return {columns, rows};
}
