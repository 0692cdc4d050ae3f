import type {RequestContext} from '../../context.ts';
import {insertRow} from '../../db/insertRow.ts';
import {purchaseOrderHistory, type PurchaseOrderAction, type PurchaseOrderRow} from '../../db/schema/purchaseOrders.ts';
import {awaitSteps} from '../../db/transaction.ts';
import {publishEntityChange} from '../../realtime/eventPublisher.ts';
import type {AuditAction} from '../audit/actions.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {notifyUsers} from '../notifications/notifyUsers.ts';
import type {NotificationReason} from '../notifications/reasons.ts';
import {listAdministratorIds} from '../users/administrators.ts';

const AUDIT_ACTIONS: Record<PurchaseOrderAction, AuditAction> = {
  requested: 'creation',
  reassigned: 'reassignment',
  approved: 'approval',
  rejected: 'approval',
};

export function notifyAboutOrder(
  transaction: RequestContext,
  userIds: string[],
  reason: NotificationReason,
  order: PurchaseOrderRow,
): Promise<void> {
  return notifyUsers(transaction, userIds, {reason, refId: order.id, title: order.number});
}

/** Adds `action` to the history and the audit log, and tells the apps of the order's readers and `formerReaderIds`. */
export async function recordOrderAction(
  transaction: RequestContext,
  {id, status, requesterId, approverId}: PurchaseOrderRow,
  action: PurchaseOrderAction,
  formerReaderIds: string[] = [],
): Promise<void> {
  const {db, user, clock} = transaction;
  const [administratorIds] = await awaitSteps([
    listAdministratorIds(transaction),
    insertRow(db, purchaseOrderHistory, {orderId: id, action, actorId: user.id, approverId, at: clock.now()}),
    recordAuditEntry(transaction, {
      action: AUDIT_ACTIONS[action],
      targetType: 'purchase_order',
      targetId: id,
      details: {status, approverId},
    }),
  ]);
  const readerIds = [requesterId, approverId, ...formerReaderIds, ...administratorIds];
  publishEntityChange(transaction, readerIds, {entityType: 'purchase_order', entityId: id});
}
