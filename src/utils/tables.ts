import Papa from 'papaparse';

export const MAX_COLUMN_COUNT = 100;
const SAMPLE_ROW_COUNT = 200;
const MAX_UNWRAPPED_TITLE_LENGTH = 12;
const NUMBER_PATTERN = /^[-+(]?[$€£]?\d[\d\s.,]*[%)]?$/;

export interface TableColumn {
  title: string;
  /** The length of its longest cell among the first rows, or of its title on two lines. */
  characterCount: number;
  isNumeric: boolean;
}

export interface Table {
  columns: TableColumn[];
  rows: string[][];
  hasOmittedColumns: boolean;
}

/** Returns the delimiter that splits the header into most cells. Papa's own guess is misled by decimal commas. */
function findDelimiter(text: string): string {
  const countHeaderCells = (delimiter: string): number =>
    Papa.parse<string[]>(text.trimStart(), {delimiter, preview: 1}).data[0]?.length ?? 0;
  return [',', ';', '\t', '|'].reduce((best, delimiter) =>
    countHeaderCells(delimiter) > countHeaderCells(best) ? delimiter : best,
  );
}

function describeColumn(title: string, cells: string[]): TableColumn {
  const filledCells = cells.filter(Boolean);
  const wrappedTitleLength = Math.max(Math.ceil(title.length / 2), Math.min(title.length, MAX_UNWRAPPED_TITLE_LENGTH));
  return {
    title,
    characterCount: Math.max(wrappedTitleLength, ...filledCells.map(cell => cell.length)),
    isNumeric: filledCells.length > 0 && filledCells.every(cell => NUMBER_PATTERN.test(cell.trim())),
  };
}

/** Parses delimited text whose first row is the header. Every cell stays text. */
export function parseTable(text: string, delimiter = findDelimiter(text)): Table {
  const [header = [], ...rows] = Papa.parse<string[]>(text, {delimiter, skipEmptyLines: true}).data;
  const columnCount = rows.reduce((count, row) => Math.max(count, row.length), header.length);
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const columns = Array.from({length: Math.min(columnCount, MAX_COLUMN_COUNT)}, (_, index) =>
    describeColumn(
      header[index] ?? '',
      sampleRows.map(row => row[index] ?? ''),
    ),
  );
  return {columns, rows, hasOmittedColumns: columnCount > MAX_COLUMN_COUNT};
}
