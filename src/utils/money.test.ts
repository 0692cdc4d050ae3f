import fc from 'fast-check';
import {formatAmount, parseAmount} from './money';

const CURRENCIES = {
  EUR: {code: 'EUR', minorUnits: 2},
  JPY: {code: 'JPY', minorUnits: 0},
  KWD: {code: 'KWD', minorUnits: 3},
};

test.each([
  ['1250', 'EUR', '1250.00'],
  ['1250,5', 'EUR', '1250.50'],
  ['12,50', 'EUR', '12.50'],
  [',5', 'EUR', '0.50'],
  [' 007. ', 'EUR', '7.00'],
  ['1.250,50', 'EUR', '1250.50'],
  ['1,250.50', 'EUR', '1250.50'],
  ['1\u202f250,50', 'EUR', '1250.50'],
  ['1’250.50', 'EUR', '1250.50'],
  ['1,250,000', 'EUR', '1250000.00'],
  ['12,50,000.75', 'EUR', '1250000.75'],
  ['356,000', 'JPY', '356000'],
  ['356.000', 'JPY', '356000'],
  ['1.255', 'KWD', '1.255'],
  ['1,2550', 'KWD', '1.255'],
  ['0,255', 'KWD', '0.255'],
])('%j in %s is read as %s', (text, code, expectedAmount) => {
  expect(parseAmount(text, CURRENCIES[code])).toEqual({amount: expectedAmount});
});

test.each([
  ['1,250', 'EUR', /two ways/],
  ['1.250', 'EUR', /two ways/],
  ['1,250', 'KWD', /two ways/],
  ['1250.555', 'EUR', /at most 2 decimals/],
  ['10,5', 'JPY', /no decimals/],
  ['1250,000', 'EUR', /at most 2 decimals/],
  ['1250.000', 'JPY', /no decimals/],
  ['1,0000', 'JPY', /no decimals/],
  ['0,00', 'EUR', /above zero/],
  ['1000000000000000', 'EUR', /at most 15 digits/],
  ['1,250,50', 'EUR', /in digits/],
  ['12 50', 'EUR', /in digits/],
  ['1.2.3', 'EUR', /in digits/],
  ['-5', 'EUR', /in digits/],
  ['1e3', 'EUR', /in digits/],
  ['12k', 'EUR', /in digits/],
  ['.', 'EUR', /in digits/],
])('%j in %s is refused with %s', (text, code, expectedMessage) => {
  expect(parseAmount(text, CURRENCIES[code])).toEqual({errorMessage: expect.stringMatching(expectedMessage)});
});

test.each([
  ['12480.00', 'EUR', '€12,480.00'],
  ['356000', 'JPY', '¥356,000'],
  ['1234.567', 'KWD', 'KWD 1,234.567'],
  ['999999999999999.99', 'USD', 'US$999,999,999,999,999.99'],
])('%s %s is shown as %s', (amount, currency, expectedText) => {
  expect(formatAmount({amount, currency})).toBe(expectedText);
});

test('an amount that is typed as the app shows it is read back unchanged', () => {
  const property = fc.property(
    fc.bigInt({min: 1n, max: 10n ** 15n - 1n}),
    fc.stringMatching(/^\d{3}$/),
    fc.constantFrom(...Object.values(CURRENCIES)),
    (integerPart, digits, currency) => {
      const amount = [integerPart, digits.slice(0, currency.minorUnits)].filter(Boolean).join('.');
      const text = formatAmount({amount, currency: currency.code}).replace(/^\D+/, '');
      expect(parseAmount(text, currency)).toEqual({amount});
    },
  );

  fc.assert(property, {seed: 1});
});
