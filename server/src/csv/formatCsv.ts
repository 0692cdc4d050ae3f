import Papa from 'papaparse';

/** Makes Excel read the file as UTF-8. */
export const BYTE_ORDER_MARK = '\uFEFF';

// The library's default pattern misses a cell of several lines.
const FORMULA_PATTERN = /^[\s=+\-@＝＋－＠]/;

/** Formats `rows` as whole lines. A cell that a spreadsheet would evaluate gets a leading apostrophe. */
export function formatCsvRows(rows: (string | null)[][]): string {
  return rows.length === 0 ? '' : `${Papa.unparse(rows, {escapeFormulae: FORMULA_PATTERN})}\r\n`;
}
