const CURRENCY_SYMBOLS = new Map([
  ['EUR', '€'],
  ['GBP', '£'],
  ['USD', '$'],
]);
const PREFIX_UNIT = /^[A-Z]{0,2}[$€£¥₹₩₺₦₱₪]$/;
const MAGNITUDES = [
  {divisor: 1e12, suffix: 'T'},
  {divisor: 1e9, suffix: 'B'},
  {divisor: 1e6, suffix: 'M'},
  {divisor: 1e3, suffix: 'K'},
];
// Leaves out the digits at which binary fractions show their rounding error.
const MAX_SIGNIFICANT_DIGITS = 15;
const COMPACT_SIGNIFICANT_DIGITS = 3;
const MIN_COMPACT_VALUE = 10_000;
// Outside these bounds an abbreviated figure fits a tile or an axis only with an exponent.
const MIN_FIXED_VALUE = 1e-5;
const MAX_FIXED_VALUE = 1e15;

const numberFormat = new Intl.NumberFormat('en', {maximumSignificantDigits: MAX_SIGNIFICANT_DIGITS});

function formatDigits(value: number, significantDigits = MAX_SIGNIFICANT_DIGITS): string {
  return numberFormat.format(Number(value.toPrecision(significantDigits)));
}

function abbreviateDigits(value: number, significantDigits = MAX_SIGNIFICANT_DIGITS): string {
  const roundedValue = Number(value.toPrecision(significantDigits));
  if (roundedValue >= MAX_FIXED_VALUE || (roundedValue > 0 && roundedValue < MIN_FIXED_VALUE)) {
    return roundedValue.toExponential().replace('e+', 'E').replace('e-', 'E−');
  }
  const {divisor = 1, suffix = ''} = MAGNITUDES.find(magnitude => roundedValue >= magnitude.divisor) ?? {};
  return formatDigits(roundedValue / divisor, significantDigits) + suffix;
}

/** Adds the sign, and the unit if it is a currency or a percentage. Money never has just one decimal. */
function addSymbols(value: number, digits: string, unit: string): string {
  const symbol = CURRENCY_SYMBOLS.get(unit) ?? unit;
  const sign = value < 0 ? '−' : '';
  if (PREFIX_UNIT.test(symbol)) {
    return sign + symbol + (/\.\d$/.test(digits) ? `${digits}0` : digits);
  }
  return sign + digits + (unit === '%' ? unit : '');
}

/** Returns a unit such as "pallets", which does not fit beside every figure, or else an empty string. */
export function getUnitWord(unit: string): string {
  return unit === '%' || CURRENCY_SYMBOLS.has(unit) || PREFIX_UNIT.test(unit) ? '' : unit;
}

/** "€22,180.50", "94.17%" or "1,200 pallets". */
export function formatValue(value: number, unit: string): string {
  const magnitude = Math.abs(value);
  const digits =
    magnitude < 1 ? formatDigits(magnitude, 4) : formatDigits(Number(magnitude.toFixed(magnitude < 10 ? 4 : 2)));
  return `${addSymbols(value, digits, unit)} ${getUnitWord(unit)}`.trim();
}

/** A stored value, without rounding. */
export function formatExactValue(value: number): string {
  return addSymbols(value, formatDigits(Math.abs(value)), '');
}

/** "€482K", "1,204" or "94.1%", without a unit word. */
export function formatCompactValue(value: number, unit: string): string {
  const magnitude = Math.abs(value);
  const hasFourDigits = magnitude >= 999.5 && magnitude < MIN_COMPACT_VALUE;
  const digits = hasFourDigits
    ? formatDigits(Math.round(magnitude))
    : abbreviateDigits(magnitude, COMPACT_SIGNIFICANT_DIGITS);
  return addSymbols(value, digits, unit);
}

/** Abbreviates without rounding, so that neighbouring ticks never share a label. */
export function formatTick(value: number, unit: string): string {
  return value === 0 ? '0' : addSymbols(value, abbreviateDigits(Math.abs(value)), unit);
}

/** "42%", or "0.4%" below one percent. The sign is left out. */
export function formatPercentage(fraction: number): string {
  const percent = Math.abs(fraction) * 100;
  return percent > 0 && percent < 0.05
    ? '<0.1%'
    : formatCompactValue(Number(percent.toFixed(percent < 1 ? 1 : 0)), '%');
}

/** Reads a typed number. Either mark is the decimal mark, because the keypad offers only the locale's. */
export function parseTypedNumber(text: string): number | undefined {
  const normalizedText = text.replace(/\s/g, '').replace('−', '-').replace(',', '.');
  return /^-?(\d{1,17}\.?|\d{0,17}\.\d+)$/.test(normalizedText) ? Number(normalizedText) : undefined;
}

/** Returns the message to show beside a number field, or undefined when `text` has exactly one reading. */
export function validateTypedNumber(text: string): string | undefined {
  if (/^[-−]?[1-9]\d{0,2},\d{3}$/.test(text.trim())) {
    return `Write ${text.trim().replace(',', '')} for thousands, or ${text.trim()}0 for decimals.`;
  }
  return parseTypedNumber(text) === undefined ? 'Enter a number, such as 1250.5.' : undefined;
}
