import {expect, test} from 'vitest';
import {readCsvRows} from './readCsv.ts';

const readCells = text => readCsvRows(Buffer.from(text)).map(row => row.cells);

test.each([
  ['commas', 'date,value\n2027-01-01,"1,5"\n'],
  ['semicolons', 'date;value\n2027-01-01;1,5\n'],
  ['tabs', 'date\tvalue\n2027-01-01\t1,5\n'],
  ['a byte order mark', '\uFEFF"date","value"\n2027-01-01,"1,5"'],
  ['mixed line endings', 'date;value\r\n2027-01-01;1,5\r'],
  ['padded cells', ' date ; value\n2027-01-01 ; 1,5 \n'],
  ['blank rows', '\n;\ndate;value\n \n2027-01-01;1,5\n;\n'],
  ['title rows with commas', 'Sales, net\nExported 4 January, 2027\ndate;value\n2027-01-01;1,5\n'],
  ['a title row with a semicolon', 'Sales; net\ndate,value\n2027-01-01,"1,5"\n'],
])('a file with %s gives the same table', (_title, text) => {
  expect(readCells(text).slice(-2)).toEqual([
    ['date', 'value'],
    ['2027-01-01', '1,5'],
  ]);
});

test('rows are numbered as in a spreadsheet', () => {
  const rows = readCsvRows(Buffer.from('a,b\n\n"two\nlines",c\nd,e'));

  expect(rows.map(row => row.rowNumber)).toEqual([1, 3, 4]);
});

test('reading stops at maxRowCount', () => {
  expect(readCsvRows(Buffer.from('a,b\n'.repeat(10)), 3)).toHaveLength(3);
});

test('an unclosed quotation mark is refused with its row', () => {
  expect(() => readCells('a,b\nc,d\n"e,f\ng,h')).toThrow('row 3');
});

test.each(['latin1', 'utf16le'])('text in %s is refused', encoding => {
  expect(() => readCsvRows(Buffer.from('name\nChloé', encoding))).toThrow('UTF-8');
});
