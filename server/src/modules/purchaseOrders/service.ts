import {eq} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {purchaseOrders, type PurchaseOrderRow} from '../../db/schema/purchaseOrders.ts';
import {runTransaction} from '../../db/transaction.ts';
import {ApiError} from '../../http/ApiError.ts';
import {scheduleBuiltInMetrics} from '../metrics/builtInJobs.ts';
import {assertEligibleApprover} from './approvers.ts';
import {canDecideOrder, canReassignOrder} from './policy.ts';
import {getOrder, lockVisibleOrder} from './queries.ts';
import {notifyAboutOrder, recordOrderAction} from './recordOrderAction.ts';
import type {Decision, PurchaseOrderWithHistory} from './schemas.ts';

function assertPending({id, status}: PurchaseOrderRow): void {
  if (status !== 'pending') {
    throw new ApiError('already_decided', `purchase order ${id} already has status "${status}"`);
  }
}

/** Repeating the decision returns the order unchanged. */
export async function decideOrder(
  context: RequestContext,
  orderId: string,
  {status, comment}: Decision,
): Promise<PurchaseOrderWithHistory> {
  await runTransaction(context, async transaction => {
    const order = await lockVisibleOrder(transaction, orderId);
    if (!canDecideOrder(context.user, order)) {
      throw new ApiError('forbidden', `only its approver, as a manager, can decide purchase order ${orderId}`);
    }
    if (order.status === status) {
      return;
    }
    assertPending(order);
    await transaction.db
      .update(purchaseOrders)
      .set({status, comment: comment || null, decidedAt: context.clock.now()})
      .where(eq(purchaseOrders.id, orderId));
    await recordOrderAction(transaction, {...order, status}, status);
    await notifyAboutOrder(transaction, [order.requesterId], `order_${status}`, order);
  });
  await scheduleBuiltInMetrics(context, context.user.orgId);
  return getOrder(context, orderId);
}

export function reassignOrder(context: RequestContext, orderId: string, approverId: string): Promise<void> {
  return runTransaction(context, async transaction => {
    const order = await lockVisibleOrder(transaction, orderId);
    if (!canReassignOrder(context.user, order)) {
      throw new ApiError('forbidden', `only its approver or an administrator can reassign purchase order ${orderId}`);
    }
    assertPending(order);
    if (order.approverId === approverId) {
      return;
    }
    await assertEligibleApprover(transaction, approverId, order.requesterId);
    await transaction.db.update(purchaseOrders).set({approverId}).where(eq(purchaseOrders.id, orderId));
    await recordOrderAction(transaction, {...order, approverId}, 'reassigned', [order.approverId]);
    await notifyAboutOrder(transaction, [approverId], 'approval_requested', order);
    await notifyAboutOrder(transaction, [order.requesterId, order.approverId], 'approval_reassigned', order);
  });
}
