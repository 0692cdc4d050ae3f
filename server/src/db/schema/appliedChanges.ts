import {pgTable, primaryKey, uuid} from 'drizzle-orm/pg-core';
import {users} from './accounts.ts';

/** The `clientId` of each applied write. Rows never expire, because a device may retry after any time offline. */
export const appliedChanges = pgTable(
  'applied_changes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: uuid().notNull(),
  },
  table => [primaryKey({columns: [table.userId, table.clientId]})],
);
