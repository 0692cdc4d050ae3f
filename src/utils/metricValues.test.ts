import {formatCompactValue, formatPercentage, formatValue, parseTypedNumber, validateTypedNumber} from './metricValues';

test.each([
  [22_180.5, 'EUR', '€22,180.50'],
  [-1200, '$', '−$1,200'],
  [94.1666, '%', '94.17%'],
  [1.08426, '', '1.0843'],
  [0.000123, '', '0.000123'],
  [1200, 'pallets', '1,200 pallets'],
])('formats %d in "%s" as %s', (value, unit, expected) => {
  expect(formatValue(value, unit)).toBe(expected);
});

test.each([
  [0, '€0'],
  [94.1, '€94.10'],
  [1204.4, '€1,204'],
  [482_310, '€482K'],
  [999_700, '€1M'],
  [-2_450_000_000, '−€2.45B'],
  [2.054e19, '€2.05E19'],
  [7.491e-9, '€7.49E−9'],
])('abbreviates %d as %s', (value, expected) => {
  expect(formatCompactValue(value, '€')).toBe(expected);
});

test.each([
  [0.062, '6%'],
  [-0.004, '0.4%'],
  [0.00001, '<0.1%'],
])('formats the fraction %d as %s', (fraction, expected) => {
  expect(formatPercentage(fraction)).toBe(expected);
});

test.each([
  ['1250.5', 1250.5],
  ['1 250,5', 1250.5],
  ['-3', -3],
])('reads the typed number "%s"', (text, expected) => {
  expect(parseTypedNumber(text)).toBe(expected);
});

test.each(['', 'ten', '1,250', '1,250.5', '1e5'])('refuses the typed number "%s"', text => {
  expect(validateTypedNumber(text)).toBeDefined();
});
