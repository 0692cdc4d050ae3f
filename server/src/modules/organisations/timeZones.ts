import {sql} from 'drizzle-orm';
import type {Dependencies} from '../../context.ts';
import {createFieldError} from '../../http/ApiError.ts';
import type {Page} from '../../http/pagination.ts';
import {timeZoneSchema} from '../../http/schemas.ts';
import type {TimeZoneOption} from './schemas.ts';

const CITY_ZONE_PATTERN = '^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)/';

/** Lists the zones that both PostgreSQL and Node.js know, because both compute dates in the organisation's zone. */
export async function listTimeZones({db}: Dependencies): Promise<Page<TimeZoneOption>> {
  const {rows} = await db.execute<TimeZoneOption>(sql`
    select name, (extract(epoch from utc_offset) / 60)::int as "offsetMinutes"
    from pg_timezone_names
    where name = 'UTC' or name ~ ${CITY_ZONE_PATTERN}
    order by name`);
  return {items: rows.filter(({name}) => timeZoneSchema.safeParse(name).success), nextCursor: null};
}

/** Returns PostgreSQL's spelling of `timeZone`. It would misread an offset or abbreviation that Node.js accepts. */
export async function resolveTimeZone({db}: Dependencies, timeZone: string): Promise<string> {
  const {rows} = await db.execute<{name: string}>(
    sql`select name from pg_timezone_names where lower(name) = ${timeZone.toLowerCase()}`,
  );
  if (!rows[0]) {
    throw createFieldError('timeZone', `"${timeZone}" is not an IANA time zone name`);
  }
  return rows[0].name;
}
