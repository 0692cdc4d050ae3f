import {randomUUID} from 'node:crypto';
import {sql} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {applyChangeOnce} from '../../db/applyChangeOnce.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {insertRowIfAbsent} from '../../db/insertRow.ts';
import {getFirstRow} from '../../db/queries.ts';
import {purchaseOrderCounters, purchaseOrders} from '../../db/schema/purchaseOrders.ts';
import {awaitSteps} from '../../db/transaction.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {CreateResult} from '../../http/route.ts';
import {copyAsAttachment} from '../documents/attachments.ts';
import {assertEligibleApprover} from './approvers.ts';
import {normalizeAmount} from './currencies.ts';
import {getOrder} from './queries.ts';
import {notifyAboutOrder, recordOrderAction} from './recordOrderAction.ts';
import type {NewPurchaseOrder, PurchaseOrderWithHistory} from './schemas.ts';

const getIncrementQuery = definePreparedQuery(db =>
  db
    .insert(purchaseOrderCounters)
    .values({orgId: sql.placeholder('orgId'), lastNumber: 1})
    .onConflictDoUpdate({
      target: purchaseOrderCounters.orgId,
      set: {lastNumber: sql`${purchaseOrderCounters.lastNumber} + 1`},
    })
    .returning()
    .prepare('increment_order_counter'),
);

/** The counter's row stays locked until the commit, so numbers have neither duplicates nor gaps. */
async function allocateOrderNumber({db, user}: RequestContext): Promise<string> {
  const {lastNumber} = getFirstRow(await getIncrementQuery(db).execute({orgId: user.orgId}));
  return `PO-${String(lastNumber).padStart(4, '0')}`;
}

export async function createOrder(
  context: RequestContext,
  {clientId, attachmentDocId, ...fields}: NewPurchaseOrder,
): Promise<CreateResult<PurchaseOrderWithHistory>> {
  const {user, clock} = context;
  const id = clientId ?? randomUUID();
  const amount = normalizeAmount(fields.amount, fields.currency);
  const {isReplay} = await applyChangeOnce(context, clientId, async transaction => {
    await assertEligibleApprover(transaction, fields.approverId, user.id);
    const order = await insertRowIfAbsent(transaction.db, purchaseOrders, {
      ...fields,
      id,
      amount,
      orgId: user.orgId,
      requesterId: user.id,
      attachmentDocId: attachmentDocId && (await copyAsAttachment(transaction, attachmentDocId)),
      number: await allocateOrderNumber(transaction),
      createdAt: clock.now(),
    });
    if (!order) {
      throw new ApiError('conflict', `clientId ${id} belongs to another purchase order`);
    }
    await awaitSteps([
      recordOrderAction(transaction, order, 'requested'),
      notifyAboutOrder(transaction, [order.approverId], 'approval_requested', order),
    ]);
  });
  return {entity: await getOrder(context, id), isReplay};
}
