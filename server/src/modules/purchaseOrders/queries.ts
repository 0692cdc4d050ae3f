import {and, count, desc, eq, getTableColumns, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {AuthenticatedUser, RequestContext} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {defineFilteredQuery} from '../../db/filteredQuery.ts';
import {getFirstRow} from '../../db/queries.ts';
import {documents} from '../../db/schema/documents.ts';
import {purchaseOrderHistory, purchaseOrders, type PurchaseOrderRow} from '../../db/schema/purchaseOrders.ts';
import {createNotFoundError} from '../../http/ApiError.ts';
import {decodeCursor, instantCursorSchema, isAfterSortKey, toPage, type Page} from '../../http/pagination.ts';
import {hasMinimumRole} from '../users/policy.ts';
import {selectUserName} from '../users/userName.ts';
import {getOrderCapabilities} from './policy.ts';
import type {OrderQuery, PurchaseOrder, PurchaseOrderWithHistory} from './schemas.ts';

const SORT_COLUMNS = [purchaseOrders.lastActivityAt, purchaseOrders.id];

function isOrderOf(userId: string | SQLWrapper): SQL {
  return sql`(${purchaseOrders.requesterId} = ${userId} or ${purchaseOrders.approverId} = ${userId})`;
}

/** Matches the `purchaseOrders` rows that `user` can read: as their requester, their approver or an administrator. */
export function isOrderVisibleTo(user: AuthenticatedUser): SQL {
  return user.role === 'admin' ? eq(purchaseOrders.orgId, user.orgId) : isOrderOf(user.id);
}

/** The same rule as `isOrderVisibleTo`, as filter values. */
function getVisibilityFilter(user: AuthenticatedUser): {orgId: string} | {userId: string} {
  return user.role === 'admin' ? {orgId: user.orgId} : {userId: user.id};
}

const selectOrders = defineFilteredQuery(
  'select_purchase_orders',
  {
    id: eq(purchaseOrders.id, sql.placeholder('id')),
    orgId: eq(purchaseOrders.orgId, sql.placeholder('orgId')),
    userId: isOrderOf(sql.placeholder('userId')),
    requesterId: eq(purchaseOrders.requesterId, sql.placeholder('requesterId')),
    approverId: eq(purchaseOrders.approverId, sql.placeholder('approverId')),
    status: eq(purchaseOrders.status, sql.placeholder('status')),
    isDecided: sql`(${purchaseOrders.status} <> 'pending') = ${sql.placeholder('isDecided')}`,
    lastId: isAfterSortKey(SORT_COLUMNS, 'desc', ['lastActivityAt', 'lastId'].map(sql.placeholder)),
  },
  (db, condition) =>
    db
      .select({
        ...getTableColumns(purchaseOrders),
        requesterName: selectUserName(purchaseOrders.requesterId),
        approverName: selectUserName(purchaseOrders.approverId),
        attachmentName: sql<string | null>`(select name from ${documents} where documents.id = attachment_doc_id)`,
      })
      .from(purchaseOrders)
      .where(condition)
      .orderBy(...SORT_COLUMNS.map(desc))
      .limit(sql.placeholder('limit')),
);

const getHistoryQuery = definePreparedQuery(db =>
  db
    .select({
      action: purchaseOrderHistory.action,
      actorName: selectUserName(purchaseOrderHistory.actorId),
      approverName: selectUserName(purchaseOrderHistory.approverId),
      at: purchaseOrderHistory.at,
    })
    .from(purchaseOrderHistory)
    .where(eq(purchaseOrderHistory.orderId, sql.placeholder('orderId')))
    .orderBy(purchaseOrderHistory.id)
    .prepare('list_order_history'),
);

export async function listOrders({db, user}: RequestContext, query: OrderQuery): Promise<Page<PurchaseOrder>> {
  const {cursor, limit, ...filter} = query;
  const [lastActivityAt, lastId] = decodeCursor(instantCursorSchema, cursor) ?? [];
  const rows = await selectOrders(db, {
    ...filter,
    ...getVisibilityFilter(user),
    lastActivityAt,
    lastId,
    limit: limit + 1,
  });
  const items = rows.map(row => ({capabilities: getOrderCapabilities(user, row), ...row}));
  return toPage(items, limit, order => [order.lastActivityAt, order.id]);
}

export async function getOrder({db, user}: RequestContext, orderId: string): Promise<PurchaseOrderWithHistory> {
  const [order] = await selectOrders(db, {...getVisibilityFilter(user), id: orderId, limit: 1});
  if (!order) {
    throw createNotFoundError('purchase order', orderId);
  }
  const history = await getHistoryQuery(db).execute({orderId});
  return {...order, capabilities: getOrderCapabilities(user, order), history};
}

export async function lockVisibleOrder({db, user}: RequestContext, orderId: string): Promise<PurchaseOrderRow> {
  const [order] = await db
    .select()
    .from(purchaseOrders)
    .where(and(eq(purchaseOrders.id, orderId), isOrderVisibleTo(user)))
    .for('no key update');
  if (!order) {
    throw createNotFoundError('purchase order', orderId);
  }
  return order;
}

const getApprovalCountQuery = definePreparedQuery(db =>
  db
    .select({orderCount: count()})
    .from(purchaseOrders)
    .where(and(eq(purchaseOrders.approverId, sql.placeholder('userId')), eq(purchaseOrders.status, 'pending')))
    .prepare('count_orders_to_approve'),
);

export async function countOrdersToApprove({db, user}: RequestContext): Promise<number> {
  if (!hasMinimumRole(user, 'manager')) {
    return 0;
  }
  return getFirstRow(await getApprovalCountQuery(db).execute({userId: user.id})).orderCount;
}
