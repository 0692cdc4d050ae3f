import {MAX_COLUMN_COUNT, parseTable} from './tables';

test.each([
  ['commas', 'City,Rate\nLyon,4.5', ['Lyon', '4.5']],
  ['semicolons with decimal commas', 'City;Rate;Fee\r\nLyon;4,5;1,25\r\n', ['Lyon', '4,5', '1,25']],
  ['tabs', 'City\tRate\nLyon, France\t4', ['Lyon, France', '4']],
  ['quoted delimiters', '"City, country, region";Rate\n"Lyon; ""Est""\nFR";4', ['Lyon; "Est"\nFR', '4']],
  ['a formula', 'Code,Total\n007,=1+1', ['007', '=1+1']],
])('a row with %s keeps its cells', (_title, text, expected) => {
  expect(parseTable(text).rows).toEqual([expected]);
});

test('a row that is longer than the header adds columns', () => {
  expect(parseTable('Rates\nLyon,4').columns.map(column => column.title)).toEqual(['Rates', '']);
});

test('a column is numeric when all its filled cells are numbers', () => {
  const {columns} = parseTable('City;Rate;Bay\nLyon;-1.200,50;4\nGraz;;B2');

  expect(columns.map(column => column.isNumeric)).toEqual([false, true, false]);
});

test('columns past the limit are reported as omitted', () => {
  const {columns, hasOmittedColumns} = parseTable('x,'.repeat(MAX_COLUMN_COUNT));

  expect([columns.length, hasOmittedColumns]).toEqual([MAX_COLUMN_COUNT, true]);
});
