import {sql} from 'drizzle-orm';
import type {Dependencies} from '../../context.ts';
import {createFieldError} from '../../http/ApiError.ts';
import type {Page} from '../../http/pagination.ts';
import {timeZoneSchema} from '../../http/schemas.ts';
import type {TimeZoneOption} from './schemas.ts';

const CITY_ZONE_PATTERN = '^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)/';
const CACHE_LIFETIME_MS = 15 * 60_000;

let cache: {items: TimeZoneOption[]; expiryTime: number} | undefined;

/** Lists the zones that both PostgreSQL and Node.js know, because both compute dates in the organisation's zone. */
async function loadTimeZones({db}: Dependencies): Promise<TimeZoneOption[]> {
  const {rows} = await db.execute<TimeZoneOption>(sql`
    select name, (extract(epoch from utc_offset) / 60)::int as "offsetMinutes"
    from pg_timezone_names
    where name = 'UTC' or name ~ ${CITY_ZONE_PATTERN}
    order by name`);
  return rows.filter(({name}) => timeZoneSchema.safeParse(name).success);
}

/** Cached, because `pg_timezone_names` reads every zone file. The cache expires, because offsets change. */
export async function listTimeZones(dependencies: Dependencies): Promise<Page<TimeZoneOption>> {
  if (!cache || cache.expiryTime < performance.now()) {
    cache = {items: await loadTimeZones(dependencies), expiryTime: performance.now() + CACHE_LIFETIME_MS};
  }
  return {items: cache.items, nextCursor: null};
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
