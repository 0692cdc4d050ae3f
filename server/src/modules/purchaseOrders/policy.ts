import type {AuthenticatedUser} from '../../context.ts';
import type {PurchaseOrderRow} from '../../db/schema/purchaseOrders.ts';
import {hasMinimumRole} from '../users/policy.ts';
import type {PurchaseOrder} from './schemas.ts';

/** An approver who has since become a member can no longer decide. */
export function canDecideOrder(user: AuthenticatedUser, order: PurchaseOrderRow): boolean {
  return order.approverId === user.id && hasMinimumRole(user, 'manager');
}

export function canReassignOrder(user: AuthenticatedUser, order: PurchaseOrderRow): boolean {
  return order.approverId === user.id || user.role === 'admin';
}

export function getOrderCapabilities(user: AuthenticatedUser, order: PurchaseOrderRow): PurchaseOrder['capabilities'] {
  const isPending = order.status === 'pending';
  return {canDecide: isPending && canDecideOrder(user, order), canReassign: isPending && canReassignOrder(user, order)};
}
