// A plain date is a `YYYY-MM-DD` string. Expanding a series runs the arithmetic per occurrence, so it builds no DateTime.
import {DateTime, Info} from 'luxon';
import {createBoundedCache} from './boundedCache.ts';

export const DAY_MS = 86_400_000;

const MAX_CACHED_OFFSET_COUNT = 50_000;
const cachedOffsets = createBoundedCache<number>(MAX_CACHED_OFFSET_COUNT);

function computeOffsetMs(instantMs: number, timeZone: string): number {
  return Math.round(Info.normalizeZone(timeZone).offset(instantMs) * 60_000);
}

function getOffsetAtUtcMidnight(dayIndex: number, timeZone: string): number {
  const cacheKey = `${timeZone} ${dayIndex}`;
  const offsetMs = cachedOffsets.get(cacheKey) ?? computeOffsetMs(dayIndex * DAY_MS, timeZone);
  cachedOffsets.set(cacheKey, offsetMs);
  return offsetMs;
}

/** A look-up goes through `Intl`, which is slow, so only an instant on the day of a clock change needs its own. */
export function getOffsetMs(instantMs: number, timeZone: string): number {
  const dayIndex = Math.floor(instantMs / DAY_MS);
  const offsetMs = getOffsetAtUtcMidnight(dayIndex, timeZone);
  return offsetMs === getOffsetAtUtcMidnight(dayIndex + 1, timeZone) ? offsetMs : computeOffsetMs(instantMs, timeZone);
}

function toUtcDate(instantMs: number): string {
  // Several times faster than `toISOString`.
  const date = new Date(instantMs);
  const year = String(date.getUTCFullYear()).padStart(4, '0');
  const month = String(date.getUTCMonth() + 1).padStart(2, '0');
  const day = String(date.getUTCDate()).padStart(2, '0');
  return `${year}-${month}-${day}`;
}

/** Returns the date of `instant` in `timeZone`. */
export function toPlainDate(instant: Date | number, timeZone: string): string {
  return toUtcDate(Number(instant) + getOffsetMs(Number(instant), timeZone));
}

export function isStartOfDay(instant: Date, timeZone: string): boolean {
  return toPlainDate(instant, timeZone) !== toPlainDate(instant.getTime() - 1, timeZone);
}

export function addDays(date: string, dayCount: number): string {
  return toUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** A day that the resulting month lacks becomes that month's last day. */
export function addMonths(date: string, monthCount: number): string {
  const day = new Date(date);
  const [year, monthIndex] = [day.getUTCFullYear(), day.getUTCMonth() + monthCount];
  const lastDayMs = Date.UTC(year, monthIndex + 1, 0);
  return toUtcDate(Math.min(Date.UTC(year, monthIndex, day.getUTCDate()), lastDayMs));
}

export function countDaysBetween(firstDate: string, lastDate: string): number {
  return (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS;
}

/** The first instant of a range that begins with the instant or plain date `from`. */
export function toRangeStart(from: Date | string, timeZone: string): Date {
  return from instanceof Date ? from : DateTime.fromISO(from, {zone: timeZone}).toJSDate();
}

/** The first instant after a range. An instant `to` is outside the range, and a plain date is its last day. */
export function toRangeEnd(to: Date | string, timeZone: string): Date {
  return to instanceof Date ? to : toRangeStart(addDays(to, 1), timeZone);
}
