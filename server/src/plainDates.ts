// A plain date is a `YYYY-MM-DD` string. Expanding a series calls these per occurrence, so they build no DateTime.
import {Info} from 'luxon';

export const DAY_MS = 86_400_000;

export function getOffsetMs(instantMs: number, timeZone: string): number {
  return Info.normalizeZone(timeZone).offset(instantMs) * 60_000;
}

function toUtcDate(instantMs: number): string {
  return new Date(instantMs).toISOString().slice(0, 10);
}

/** Returns the date of `instant` in `timeZone`. */
export function toPlainDate(instant: Date | number, timeZone: string): string {
  return toUtcDate(Number(instant) + getOffsetMs(Number(instant), timeZone));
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
