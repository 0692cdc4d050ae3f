import {bigint, bigserial, customType, integer, pgTable, varchar} from 'drizzle-orm/pg-core';
import {defineInstant} from '../columns.ts';

const bytea = customType<{data: Buffer}>({dataType: () => 'bytea'});

/** The table that rate-limiter-flexible expects. `expire` is in epoch milliseconds. */
export const throttleCounters = pgTable('throttle_counters', {
  key: varchar({length: 255}).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({mode: 'number'}),
});

/** The table in which Socket.IO's adapter passes events that are too large for NOTIFY. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({mode: 'number'}).primaryKey(),
  createdAt: defineInstant().defaultNow(),
  payload: bytea(),
});
