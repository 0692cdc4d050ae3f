import {splitIntoSegments} from './textLines';

test('every kind of line ending starts a numbered line', () => {
  expect(splitIntoSegments('a\r\n\nb\rc\n')).toEqual([
    {text: 'a', lineNumber: 1},
    {text: '', lineNumber: 2},
    {text: 'b', lineNumber: 3},
    {text: 'c', lineNumber: 4},
  ]);
});

test('a very long line is split between characters', () => {
  expect(splitIntoSegments(`x${'📦'.repeat(2500)}`)).toEqual([
    {text: `x${'📦'.repeat(1999)}`, lineNumber: 1},
    {text: '📦'.repeat(501)},
  ]);
});
