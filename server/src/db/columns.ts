import {timestamp, type PgTimestampBuilderInitial} from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives the round trip through `Date` in a cursor. */
export function defineInstant(): PgTimestampBuilderInitial<''> {
  return timestamp({withTimezone: true, precision: 3});
}
