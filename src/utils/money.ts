import type {Currency} from '../api/generated';
import {formatCount} from './text';

const MAX_INTEGER_DIGIT_COUNT = 15;

// Only symbols that name one currency here. The others are shown by their code.
const CURRENCY_SYMBOLS: Record<string, string> = {EUR: '€', GBP: '£', INR: '₹', JPY: '¥', USD: 'US$'};

/** One separator before three digits marks thousands in one country and decimals in the next. */
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED_AMOUNT = /^(?=.*\d)(?<integer>\d*)(?:[.,](?<fraction>\d*))?$/;
/** Groups of three, or of two before the last as in India. The decimal separator differs from the group separator. */
const GROUPED_AMOUNT =
  /^(?<integer>[1-9]\d{0,2}(?<separator>[.,'’\s])(?:(?:\d{3}\k<separator>)*|(?:\d{2}\k<separator>)*)\d{3})(?:(?!\k<separator>)[.,](?<fraction>\d*))?$/;

export type ParsedAmount = {amount: string; errorMessage?: undefined} | {amount?: undefined; errorMessage: string};

/** Works on the digits of the decimal string, which may be too long for a number. */
export function formatAmount({amount, currency}: {amount: string; currency: string}): string {
  const groupedAmount = amount.replace(/^\d+/, digits => digits.replace(/\B(?=(\d{3})+$)/g, ','));
  return `${CURRENCY_SYMBOLS[currency] ?? `${currency} `}${groupedAmount}`;
}

function toDecimalString(integerText: string, fractionText: string, {code, minorUnits}: Currency): ParsedAmount {
  const integerDigits = integerText.replace(/\D/g, '').replace(/^0+/, '');
  // A fourth digit of 0 is how three decimals after a comma are told from thousands.
  const fractionDigits = minorUnits === 3 ? fractionText.replace(/^(\d{3})0$/, '$1') : fractionText;
  if (fractionDigits.length > minorUnits) {
    const limit = minorUnits === 0 ? 'no decimals' : `at most ${formatCount(minorUnits, 'decimal')}`;
    return {errorMessage: `Amounts in ${code} have ${limit}.`};
  }
  if (!/[1-9]/.test(integerDigits + fractionDigits)) {
    return {errorMessage: 'Enter an amount above zero.'};
  }
  if (integerDigits.length > MAX_INTEGER_DIGIT_COUNT) {
    return {errorMessage: `Use at most ${MAX_INTEGER_DIGIT_COUNT} digits before the decimals.`};
  }
  const fraction = minorUnits === 0 ? '' : `.${fractionDigits.padEnd(minorUnits, '0')}`;
  return {amount: `${integerDigits || '0'}${fraction}`};
}

function parseAmbiguousAmount(text: string, currency: Currency): ParsedAmount {
  const [integerText = '', fractionText = ''] = text.split(/[.,]/);
  if (currency.minorUnits === 0) {
    return toDecimalString(text, '', currency);
  }
  // This is how the app itself writes an amount with three decimals.
  if (currency.minorUnits === 3 && text.includes('.')) {
    return toDecimalString(integerText, fractionText, currency);
  }
  const alternative = currency.minorUnits === 3 ? `${text}0` : `use ${currency.minorUnits} digits`;
  return {
    errorMessage: `${text} can be read two ways. Type ${integerText}${fractionText} for thousands, or ${alternative} for decimals.`,
  };
}

/** Reads a typed amount, with a decimal point or comma and any thousands separators, as a decimal string. */
export function parseAmount(typedText: string, currency: Currency): ParsedAmount {
  const text = typedText.trim();
  if (AMBIGUOUS_AMOUNT.test(text)) {
    return parseAmbiguousAmount(text, currency);
  }
  const parts = (UNGROUPED_AMOUNT.exec(text) ?? GROUPED_AMOUNT.exec(text))?.groups;
  if (!parts) {
    return {errorMessage: `Enter an amount in digits, such as ${currency.minorUnits === 0 ? '1250' : '1250.50'}.`};
  }
  return toDecimalString(parts.integer ?? '', parts.fraction ?? '', currency);
}
