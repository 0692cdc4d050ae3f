import {listPurchaseOrders, type PurchaseOrder} from '../../api/generated';
import type {OrderView} from '../../types/navigation/approvals';
import {createPagedQueryOptions, type PagedQueryOptions} from '../cache/paging';

export function getOrdersQueryOptions(view: OrderView, userId: string): PagedQueryOptions<PurchaseOrder> {
  const filters = {
    to_approve: {approverId: userId, status: 'pending'},
    all_pending: {status: 'pending'},
    requested: {requesterId: userId},
    decided: {isDecided: true},
  } as const;
  return createPagedQueryOptions(['purchase_order', 'list', view], cursor =>
    listPurchaseOrders({...filters[view], cursor}),
  );
}
