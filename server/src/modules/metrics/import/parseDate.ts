// Luxon's format parser is too slow for 200,000 cells in several possible formats, so cells are split here.
import {Info} from 'luxon';

export const DATE_ORDERS = ['day_first', 'month_first', 'year_first'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

type DateParts = [year: string, month: string, day: string];

const MAX_CELL_LENGTH = 64;
// A two-digit year below this is in the 2000s.
const CENTURY_PIVOT = 50;
const MONTH_LOCALES = ['en', 'en-GB', 'de', 'es', 'fr', 'it', 'nl', 'pt'];
const TIME_SUFFIX = /[t\s](\d\d?):(\d\d)(?::(\d\d)(?:[.,](\d+))?)?\s*([ap]m)?\s*(z|utc|gmt)?(?:([+-]\d\d):?(\d\d)?)?$/;
const IGNORED_WORDS = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)\b|\b(of|de)\b/g;
const PART_SEPARATOR = /[\s,./年月日-]+/;

/** Month names and quarters, with the number of their first month. */
const MONTHS_BY_NAME = new Map([
  ...MONTH_LOCALES.flatMap(locale => [Info.months('long', {locale}), Info.months('short', {locale})]).flatMap(names =>
    names.map((name, index) => [name.toLowerCase().replace('.', ''), String(index + 1)] as const),
  ),
  ...Object.entries({q1: '1', q2: '4', q3: '7', q4: '10'}),
]);

function orderThreeParts([first = '', second = '', third = '']: string[], dateOrder: DateOrder): DateParts {
  if (/^\d{4}$/.test(first)) {
    return [first, second, third];
  }
  if (MONTHS_BY_NAME.has(first)) {
    return [third, first, second];
  }
  if (MONTHS_BY_NAME.has(second) || dateOrder === 'day_first') {
    return [third, second, first];
  }
  return dateOrder === 'month_first' ? [third, first, second] : [first, second, third];
}

/** A year, a quarter or a month stands for its first day. */
function splitDate(text: string, dateOrder: DateOrder): DateParts | undefined {
  const parts = text.replace(IGNORED_WORDS, '').split(PART_SEPARATOR).filter(Boolean);
  const [first = '', second = ''] = parts;
  if (parts.length === 1) {
    const [, year, month = '1', day = '1'] = /^(\d{4})(?:(\d\d)(\d\d))?$/.exec(first) ?? [];
    return year ? [year, month, day] : undefined;
  }
  if (parts.length === 2 && /^\d{4}$/.test(first)) {
    return [first, second, '1'];
  }
  if (parts.length === 2 && (second.length === 4 || MONTHS_BY_NAME.has(first))) {
    return [second, first, '1'];
  }
  return parts.length === 3 ? orderThreeParts(parts, dateOrder) : undefined;
}

function toIsoDate([year, month, day]: DateParts): string | undefined {
  const century = Number(year) < CENTURY_PIVOT ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  const isoDate = `${fullYear}-${(MONTHS_BY_NAME.get(month) ?? month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  // Date moves 30 February into March, which changes the day.
  return /^[1-8]\d{3}-\d\d-\d\d$/.test(isoDate) && new Date(isoDate).getUTCDate() === Number(day) ? isoDate : undefined;
}

function toIsoTime(timeMatch: RegExpExecArray): string | undefined {
  const [, hourText, minute, second = '00', fraction = '', meridiem, utcName, offsetHours, offsetMinutes = '00'] =
    timeMatch;
  if (Number(hourText) > (meridiem ? 12 : 23)) {
    return undefined;
  }
  const afternoonHours = meridiem === 'pm' ? 12 : 0;
  const hour = meridiem ? (Number(hourText) % 12) + afternoonHours : Number(hourText);
  const utcSuffix = utcName ? 'Z' : '';
  const offset = offsetHours ? `${offsetHours}:${offsetMinutes}` : utcSuffix;
  const isoTime = `${String(hour).padStart(2, '0')}:${minute}:${second}.${fraction.padEnd(3, '0').slice(0, 3)}${offset}`;
  return Number.isNaN(Date.parse(`2000-01-01T${isoTime}`)) ? undefined : isoTime;
}

/** Returns `text` as an ISO 8601 date or date-time. `dateOrder` applies only where the text leaves the order open. */
export function parseDate(text: string, dateOrder: DateOrder): string | undefined {
  if (text.length > MAX_CELL_LENGTH) {
    return undefined;
  }
  const lowerCaseText = text.normalize().toLowerCase();
  const timeMatch = TIME_SUFFIX.exec(lowerCaseText);
  const dateParts = splitDate(lowerCaseText.slice(0, timeMatch?.index), dateOrder);
  const isoDate = dateParts && toIsoDate(dateParts);
  if (!isoDate || !timeMatch) {
    return isoDate;
  }
  const isoTime = toIsoTime(timeMatch);
  // Spreadsheets add a local midnight to plain dates.
  return isoTime === '00:00:00.000' ? isoDate : isoTime && `${isoDate}T${isoTime}`;
}

export function isDateText(text: string): boolean {
  return DATE_ORDERS.some(dateOrder => parseDate(text, dateOrder) !== undefined);
}

/** Whether `dateOrder` can change how `text` is read. */
export function dependsOnDateOrder(text: string): boolean {
  return !/^\d{4}/.test(text);
}
