import {toSafeFileName} from './fileNames';

test.each([
  ['Größe & 寸法 #1 (50%).pdf', 'Größe & 寸法 #1 (50%).pdf'],
  ['../../Q1/Q2.xlsx', '.._.._Q1_Q2.xlsx'],
  ['..', '_'],
])('the file name of "%s" is "%s"', (name, expected) => {
  expect(toSafeFileName(name)).toBe(expected);
});

test('a name of more than 255 bytes is shortened before its extension', () => {
  expect(toSafeFileName(`${'寸'.repeat(200)}.docx`)).toBe(`${'寸'.repeat(83)}.docx`);
});
