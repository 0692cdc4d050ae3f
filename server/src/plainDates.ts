import {DateTime} from 'luxon';

export const DAY_MS = 86_400_000;

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function toPlainDate(instant: Date | number, timeZone: string): string {
  return DateTime.fromMillis(Number(instant), {zone: timeZone}).toFormat('yyyy-MM-dd', {locale: 'en-US'});
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(firstDate: string, lastDate: string): number {
  return (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS;
}
