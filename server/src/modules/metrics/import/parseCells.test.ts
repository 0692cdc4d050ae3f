import {expect, test} from 'vitest';
import {parseDate} from './parseDate.ts';
import {parseNumber} from './parseNumber.ts';

test.each([
  '2026-03-05',
  '2026/3/5',
  '20260305',
  '05.03.2026',
  '5/3/26',
  '5 March 2026',
  '05-Mar-26',
  'Mar 5, 2026',
  'Thursday, March 5th, 2026',
  '5. März 2026',
  '2026年3月5日',
  '2026-03-05 00:00:00',
])('reads "%s" as 5 March 2026', text => {
  expect(parseDate(text, 'day_first')).toBe('2026-03-05');
});

test.each([
  ['2026', '2026-01-01'],
  ['2026-Q2', '2026-04-01'],
  ['Q4 2026', '2026-10-01'],
  ['2026-03', '2026-03-01'],
  ['03/2026', '2026-03-01'],
  ['Mar-87', '1987-03-01'],
])('reads the period "%s" as its first day', (text, expected) => {
  expect(parseDate(text, 'day_first')).toBe(expected);
});

test.each([
  ['3/5/2026 2:07 PM', '2026-03-05T14:07:00.000'],
  ['3/5/2026 12:30 AM', '2026-03-05T00:30:00.000'],
  ['2026-03-05T00:00:00Z', '2026-03-05T00:00:00.000Z'],
  ['2026-03-05 09:15:30.123456+0530', '2026-03-05T09:15:30.123+05:30'],
])('reads the time in "%s"', (text, expected) => {
  expect(parseDate(text, 'month_first')).toBe(expected);
});

test.each(['', '2026-02-30', '31/13/2026', '0999-01-01', '5 March', '46086', '2026-03-05 25:00', '2026-03-05 10:61'])(
  'rejects the date "%s"',
  text => {
    expect(parseDate(text, 'day_first')).toBeUndefined();
  },
);

test.each([
  ['1,234.5', 'point', 1234.5],
  ['1.234,5', 'comma', 1234.5],
  ['1\u202f234,5 €', 'comma', 1234.5],
  ["CHF 1'234.50", 'point', 1234.5],
  ['12,34,567', 'point', 1234567],
  ['($1,200.00)', 'point', -1200],
  ['-€5', 'point', -5],
  ['−0,5', 'comma', -0.5],
  ['17-', 'point', -17],
  ['94.1%', 'point', 94.1],
  ['1.5E+06', 'point', 1500000],
  ['.5', 'point', 0.5],
])('reads "%s" with a decimal %s as %d', (text, decimalMark, expected) => {
  expect(parseNumber(text, decimalMark)).toBe(expected);
});

test.each(['', '€', 'e5', '1,23', '1.2.3', '12k', '5 MIO', '0x10', 'Infinity', '#DIV/0!', '--5'])(
  'rejects the number "%s"',
  text => {
    expect(parseNumber(text, 'point')).toBeUndefined();
  },
);
