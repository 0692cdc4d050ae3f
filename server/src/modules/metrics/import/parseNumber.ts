export const DECIMAL_MARKS = ['point', 'comma'] as const;

export type DecimalMark = (typeof DECIMAL_MARKS)[number];

const MISSING_VALUE = /^(|[-–—.?]+|#?n\/?a|n\.a\.|nan|null|none)$/i;
const UNIT = new RegExp(`[A-Z]{0,2}\\$|\\p{Sc}|%|${Intl.supportedValuesOf('currency').join('|')}`, 'u');
const NEGATIVE_NUMBER = /^[-−–](.+)$|^\((.+)\)$|^(.+)-$/;
const MAX_CELL_LENGTH = 64;

// A group of two digits is Indian grouping: 12,34,567.
const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  point: /^(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{2,3})*[,\s'’]\d{3})(?:\.(\d*))?(e[+-]?\d+)?$/i,
  comma: /^(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d*))?(e[+-]?\d+)?$/i,
};

export function isMissingValue(text: string): boolean {
  return MISSING_VALUE.test(text);
}

/** Returns the currency or percent sign in `text`. */
export function findUnit(text: string): string | undefined {
  return UNIT.exec(text)?.[0];
}

/** Reads a number as spreadsheets format it. A unit is dropped, so "94%" is 94. */
export function parseNumber(text: string, decimalMark: DecimalMark): number | undefined {
  if (text.length > MAX_CELL_LENGTH) {
    return undefined;
  }
  const signedText = text.replace(UNIT, '').trim();
  const negatedText = NEGATIVE_NUMBER.exec(signedText)?.slice(1).find(Boolean);
  const unsignedText = (negatedText ?? signedText.replace(/^\+/, '')).trim();
  const [, integerPart = '', fraction = '', exponent = ''] = NUMBER_PATTERNS[decimalMark].exec(unsignedText) ?? [];
  if (integerPart === '' && fraction === '') {
    return undefined;
  }
  return Number(`${negatedText ? '-' : ''}${integerPart.replace(/\D/g, '')}.${fraction}${exponent}`);
}

export function isNumberText(text: string): boolean {
  return DECIMAL_MARKS.some(decimalMark => parseNumber(text, decimalMark) !== undefined);
}
