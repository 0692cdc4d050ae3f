import {IANAZone} from 'luxon';
import {z} from 'zod';
import {MAX_NAME_LENGTH, MAX_TEXT_LENGTH} from '../limits.ts';

const validTimeZones = new Set<string>();

/** Caches valid zones, because each check constructs an `Intl.DateTimeFormat`. */
function isTimeZone(timeZone: string): boolean {
  const cacheKey = timeZone.toLowerCase();
  if (!validTimeZones.has(cacheKey) && IANAZone.isValidZone(timeZone)) {
    validTimeZones.add(cacheKey);
  }
  return validTimeZones.has(cacheKey);
}

function hasSupportedYear(isoValue: string): boolean {
  return isoValue >= '1000' && isoValue < '9000';
}

const YEAR_RANGE_MESSAGE = 'year must be from 1000 to 8999';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({id: idSchema});
export const idListSchema = z.array(idSchema).max(20_000);
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const textSchema = z.string().trim().max(MAX_TEXT_LENGTH);
export const searchTextSchema = z.string().trim().max(MAX_NAME_LENGTH);
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_NAME_LENGTH)
  .pipe(z.email({pattern: z.regexes.html5Email}));
export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'must be an IANA time zone');
export const dateSchema = z.iso.date().refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

/** An instant in a request. The handler receives a `Date`. */
export const instantInputSchema = z.iso
  .datetime({offset: true})
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE)
  .transform(value => new Date(value));

/** The handler receives a plain date as a string, and an instant as a `Date`. */
export const dateOrInstantSchema = z.union(
  [dateSchema, instantInputSchema],
  'must be a YYYY-MM-DD date or an ISO 8601 instant',
);

/** Read with `toRangeStart` and `toRangeEnd`. */
export const timeRangeSchema = z.object({
  from: dateOrInstantSchema.describe("An instant, or a date in the caller's time zone. Inclusive"),
  to: dateOrInstantSchema.describe("An instant (exclusive), or a date in the caller's time zone (inclusive)"),
});

/** An instant in a response. The handler returns a `Date`. */
export const instantSchema = z.date().meta({override: {type: 'string', format: 'date-time'}});

/** `true` or `false` in a query string or a multipart field. */
export const booleanTextSchema = z.stringbool().meta({override: {type: 'boolean'}});
