import {sql} from 'drizzle-orm';
import {
  bigserial,
  char,
  check,
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {defineInstant} from '../columns.ts';
import {organisations, users} from './accounts.ts';
import {documents} from './documents.ts';

export const orderStatusEnum = pgEnum('purchase_order_status', ['pending', 'approved', 'rejected']);
export const orderActionEnum = pgEnum('purchase_order_action', ['requested', 'reassigned', 'approved', 'rejected']);

export const purchaseOrders = pgTable(
  'purchase_orders',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    number: text().notNull(),
    supplier: text().notNull(),
    description: text().notNull(),
    /** Stored with as many fraction digits as `currency` has. */
    amount: numeric().notNull(),
    currency: char({length: 3}).notNull(),
    requesterId: uuid()
      .notNull()
      .references(() => users.id),
    approverId: uuid()
      .notNull()
      .references(() => users.id),
    attachmentDocId: uuid().references(() => documents.id),
    status: orderStatusEnum().notNull().default('pending'),
    comment: text(),
    createdAt: defineInstant().notNull().defaultNow(),
    decidedAt: defineInstant(),
    /** The list order, so that a new decision leads the decided orders. */
    lastActivityAt: defineInstant()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(decided_at, created_at)`),
  },
  table => [
    unique('purchase_orders_number_unique').on(table.orgId, table.number),
    index('purchase_orders_organisation_index').on(table.orgId, table.lastActivityAt, table.id),
    index('purchase_orders_requester_index').on(table.requesterId, table.lastActivityAt, table.id),
    index('purchase_orders_approver_index').on(table.approverId, table.status, table.lastActivityAt, table.id),
    index('purchase_orders_attachment_index')
      .on(table.attachmentDocId)
      .where(sql`attachment_doc_id is not null`),
    check('purchase_orders_amount_check', sql`amount > 0`),
    check('purchase_orders_approver_check', sql`approver_id <> requester_id`),
  ],
);

export const purchaseOrderHistory = pgTable(
  'purchase_order_history',
  {
    id: bigserial({mode: 'number'}).primaryKey(),
    orderId: uuid()
      .notNull()
      .references(() => purchaseOrders.id),
    action: orderActionEnum().notNull(),
    actorId: uuid()
      .notNull()
      .references(() => users.id),
    /** The order's approver after this action. */
    approverId: uuid()
      .notNull()
      .references(() => users.id),
    at: defineInstant().notNull(),
  },
  table => [index('purchase_order_history_order_index').on(table.orderId, table.id)],
);

export const purchaseOrderCounters = pgTable('purchase_order_counters', {
  orgId: uuid()
    .primaryKey()
    .references(() => organisations.id),
  lastNumber: integer().notNull(),
});

export type PurchaseOrderRow = typeof purchaseOrders.$inferSelect;
export type PurchaseOrderAction = (typeof orderActionEnum.enumValues)[number];
