import {eq, sql} from 'drizzle-orm';
import {DateTime} from 'luxon';
import type {Dependencies} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {getFirstRow} from '../../db/queries.ts';
import {organisations} from '../../db/schema/accounts.ts';
import {DAY_MS, getOffsetMs} from '../../plainDates.ts';

const OFFSET_WINDOW_MS = 14 * DAY_MS;
const PLAIN_DATE_LENGTH = 'YYYY-MM-DD'.length;
const UTC_OFFSET = /(Z|[+-]\d\d:\d\d)$/;

export interface PointTime {
  ts: Date;
  /** Set when the point was given as a date without a time. */
  plainDate?: string;
}

/** PostgreSQL reads a name such as `CET` as a fixed offset, so those are replaced with their region's name. */
export function toDatabaseZone(timeZone: string): string {
  return timeZone === 'UTC' || timeZone.includes('/')
    ? timeZone
    : new Intl.DateTimeFormat('en', {timeZone}).resolvedOptions().timeZone;
}

const getTimeZoneQuery = definePreparedQuery(db =>
  db
    .select({timeZone: organisations.timeZone})
    .from(organisations)
    .where(eq(organisations.id, sql.placeholder('orgId')))
    .for('share')
    .prepare('lock_time_zone'),
);

/** Returns the organisation's time zone, which cannot change until the transaction `db` ends. */
export async function lockTimeZone({db}: Pick<Dependencies, 'db'>, orgId: string): Promise<string> {
  const rows = await getTimeZoneQuery(db).execute({orgId});
  return toDatabaseZone(getFirstRow(rows).timeZone);
}

/** Returns a parser for valid ISO 8601 dates and date-times, which reads those without an offset in `timeZone`. */
export function createTimeParser(timeZone: string): (isoText: string) => PointTime {
  function parseLocalTime(isoText: string): Date {
    const localMs = Date.parse(`${isoText}Z`);
    // The offsets at a window's bounds are cached, so an import needs two look-ups per window instead of one per day.
    const startMs = Math.floor(localMs / OFFSET_WINDOW_MS) * OFFSET_WINDOW_MS;
    const offsetMs = getOffsetMs(startMs - DAY_MS, timeZone);
    return offsetMs === getOffsetMs(startMs + OFFSET_WINDOW_MS + DAY_MS, timeZone)
      ? new Date(localMs - offsetMs)
      : DateTime.fromISO(isoText, {zone: timeZone}).toJSDate();
  }

  return isoText => {
    if (isoText.length === PLAIN_DATE_LENGTH) {
      return {ts: parseLocalTime(`${isoText}T00:00:00`), plainDate: isoText};
    }
    return {ts: UTC_OFFSET.test(isoText) ? new Date(isoText) : parseLocalTime(isoText)};
  };
}

/** Returns the date and wall-clock time of a point in `timeZone`. `time` is null for a point given as a date. */
export function toLocalTime(
  {ts, plainDate}: {ts: Date; plainDate?: string | null},
  timeZone: string,
): {date: string; time: string | null} {
  const localTime = new Date(ts.getTime() + getOffsetMs(ts.getTime(), timeZone)).toISOString();
  return {date: plainDate ?? localTime.slice(0, PLAIN_DATE_LENGTH), time: plainDate ? null : localTime.slice(11, 16)};
}
