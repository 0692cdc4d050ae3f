import {createFieldError} from '../../../http/ApiError.ts';
import {AmbiguityError} from './AmbiguityError.ts';
import {isDateText} from './parseDate.ts';
import {isMissingValue, isNumberText} from './parseNumber.ts';
import type {ImportFields} from './schemas.ts';
import {getCell, isDateHeader, type Column, type Table} from './table.ts';

const SAMPLE_CELL_COUNT = 50;
const LABEL_HEADER = /^(label|category)$/i;

type ColumnField = 'dateColumn' | 'valueColumn' | 'labelColumn';

export interface ColumnSelection {
  dateColumn: Column;
  valueColumn: Column;
  labelColumn: Column | undefined;
}

/** Returns the first cells of `column` that hold a value. */
function sampleCells({rows}: Table, column: Column): string[] {
  const cells = [];
  for (const row of rows) {
    const cell = row.cells[column.index];
    if (cell && !isMissingValue(cell)) {
      cells.push(cell);
    }
    if (cells.length === SAMPLE_CELL_COUNT) {
      break;
    }
  }
  return cells;
}

function findRequestedColumn({columns}: Table, fields: ImportFields, field: ColumnField): Column | undefined {
  const name = fields[field];
  if (!name) {
    return undefined;
  }
  const column =
    columns.find(candidate => candidate.name === name) ??
    columns.find(candidate => candidate.name.toLowerCase() === name.toLowerCase());
  if (!column) {
    throw createFieldError(field, `The file has no column named "${name}".`);
  }
  return column;
}

/** Takes the first group that is not empty, and asks unless it holds exactly one column. */
function getEvidentColumn(table: Table, field: ColumnField, candidateGroups: Column[][]): Column {
  const candidates = candidateGroups.find(group => group.length > 0) ?? [];
  const [column] = candidates;
  if (column && candidates.length === 1) {
    return column;
  }
  const options = candidates.map(candidate => ({
    value: candidate.name,
    example: sampleCells(table, candidate)[0] ?? '',
  }));
  throw new AmbiguityError({field, options});
}

function detectDateColumn(table: Table, columns: Column[]): Column {
  return getEvidentColumn(table, 'dateColumn', [
    columns.filter(column => sampleCells(table, column).some(cell => isDateText(cell) && !isNumberText(cell))),
    columns.filter(column => isDateHeader(column.name)),
    columns,
  ]);
}

function detectValueColumn(table: Table, columns: Column[]): Column {
  return getEvidentColumn(table, 'valueColumn', [
    columns.filter(column => /^value( \(column \d+\))?$/i.test(column.name)),
    columns.filter(column => sampleCells(table, column).some(isNumberText)),
    columns,
  ]);
}

/** A text column may hold mere notes, so without a label's header it is taken only when dates repeat. */
function detectLabelColumn(table: Table, columns: Column[], dateColumn: Column): Column | undefined {
  const namedColumn = columns.find(column => LABEL_HEADER.test(column.name));
  const textColumns = columns.filter(column => sampleCells(table, column).some(cell => !isNumberText(cell)));
  if (namedColumn || textColumns.length === 0) {
    return namedColumn;
  }
  const dateTexts = table.rows.map(row => getCell(row, dateColumn)).filter(text => /\d/.test(text));
  return new Set(dateTexts).size < dateTexts.length ? getEvidentColumn(table, 'labelColumn', [textColumns]) : undefined;
}

/** Takes the columns that `fields` names, and detects the others. Throws `AmbiguityError` where several fit. */
export function selectColumns(table: Table, fields: ImportFields): ColumnSelection {
  let dateColumn = findRequestedColumn(table, fields, 'dateColumn');
  let valueColumn = findRequestedColumn(table, fields, 'valueColumn');
  let labelColumn = findRequestedColumn(table, fields, 'labelColumn');
  const listUnusedColumns = (): Column[] =>
    table.columns.filter(column => ![dateColumn, valueColumn, labelColumn].includes(column));

  if ((dateColumn && dateColumn === valueColumn) || (labelColumn && table.columns.length < 3)) {
    throw createFieldError('valueColumn', 'Dates, values and labels each need a column of their own.');
  }
  dateColumn ??= detectDateColumn(table, listUnusedColumns());
  valueColumn ??= detectValueColumn(table, listUnusedColumns());
  if (fields.labelColumn === undefined) {
    labelColumn = detectLabelColumn(table, listUnusedColumns(), dateColumn);
  }
  return {dateColumn, valueColumn, labelColumn};
}
