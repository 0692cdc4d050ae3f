import {expect, test, vi} from 'vitest';
import {readCsvRows} from './readCsv.ts';

const readCells = async text => (await readCsvRows(Buffer.from(text))).map(row => row.cells);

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
])('a file with %s gives the same table', async (_title, text) => {
  expect((await readCells(text)).slice(-2)).toEqual([
    ['date', 'value'],
    ['2027-01-01', '1,5'],
  ]);
});

test('rows are numbered as in a spreadsheet', async () => {
  const rows = await readCsvRows(Buffer.from('a,b\n\n"two\nlines",c\nd,e'));

  expect(rows.map(row => row.rowNumber)).toEqual([1, 3, 4]);
});

test('reading stops at maxRowCount', async () => {
  expect(await readCsvRows(Buffer.from('a,b\n'.repeat(10)), 3)).toHaveLength(3);
});

test.each([20_000, 25_000])('every one of %i rows is read once', async rowCount => {
  const expectedCells = Array.from({length: rowCount}, (_value, index) => [String(index), 'two\nlines']);

  const cells = await readCells(expectedCells.map(([id, note]) => `${id},"${note}"\n`).join(''));

  expect(cells).toEqual(expectedCells);
});

test('another callback runs while a long file is read', async () => {
  const callback = vi.fn();
  setImmediate(callback);

  await readCells('a,b\n'.repeat(25_000));

  expect(callback).toHaveBeenCalled();
});

test.each([3, 25_000])('an unclosed quotation mark is refused with its row number, %i', async rowNumber => {
  await expect(readCells(`${'a,b\n'.repeat(rowNumber - 1)}"e,f\ng,h`)).rejects.toThrow(`row ${rowNumber}`);
});

test.each(['latin1', 'utf16le'])('text in %s is refused', async encoding => {
  await expect(readCsvRows(Buffer.from('name\nChloé', encoding))).rejects.toThrow('UTF-8');
});
