import {queryOptions, useInfiniteQuery, useQuery, useQueryClient, type UseQueryResult} from '@tanstack/react-query';
import {
  createPurchaseOrder,
  decidePurchaseOrder,
  getApprovalCount,
  getPurchaseOrder,
  listCurrencies,
  reassignPurchaseOrder,
  type Currency,
  type NewPurchaseOrder,
  type PurchaseOrder,
  type PurchaseOrderWithHistory,
} from '../../api/generated';
import type {PagedQuery} from '../../services/cache/paging';
import {getOrdersQueryOptions} from '../../services/purchaseOrders/orderQueries';
import {listCachedRecords} from '../../services/records/recordCache';
import type {OrderView} from '../../types/navigation/approvals';
import {useCurrentUser} from '../useCurrentUser';
import type {RecordQuery} from './records';
import {useServerMutation, type ServerMutation} from './useServerMutation';

export function usePurchaseOrders(view: OrderView): PagedQuery<PurchaseOrder> {
  return useInfiniteQuery(getOrdersQueryOptions(view, useCurrentUser().id));
}

/** The order is read from a list when that was fetched more recently, so it opens offline too. */
export function usePurchaseOrder(orderId: string): RecordQuery<PurchaseOrderWithHistory> {
  const queryClient = useQueryClient();
  const {data, dataUpdatedAt, error, refetch} = useQuery({
    queryKey: ['purchase_order', orderId],
    queryFn: () => getPurchaseOrder(orderId),
  });
  const listedOrder = listCachedRecords<PurchaseOrder>(queryClient, 'purchase_order', dataUpdatedAt).find(
    order => order.id === orderId,
  );
  return {data: listedOrder ? {...listedOrder, history: data?.history ?? []} : data, error, refetch};
}

export const approvalCountQueryOptions = queryOptions({
  queryKey: ['purchase_order', 'approval_count'],
  queryFn: () => getApprovalCount(),
});

/** The number of pending orders that the user must decide. */
export function useApprovalCount(initialCount = 0): number {
  return useQuery(approvalCountQueryOptions).data?.count ?? initialCount;
}

export function useCurrencies(): UseQueryResult<Currency[]> {
  return useQuery({queryKey: ['currency'], queryFn: async () => (await listCurrencies()).items});
}

export function useCreateOrder(): ServerMutation<PurchaseOrder, NewPurchaseOrder> {
  return useServerMutation('purchase_order', createPurchaseOrder, {isErrorHandled: true});
}

export function useApproveOrder(): ServerMutation<PurchaseOrder, string> {
  return useServerMutation('purchase_order', orderId => decidePurchaseOrder(orderId, {status: 'approved'}), {
    successMessage: 'Order approved',
    isErrorHandled: true,
  });
}

export function useRejectOrder(): ServerMutation<PurchaseOrder, {orderId: string; comment: string}> {
  return useServerMutation(
    'purchase_order',
    ({orderId, comment}) => decidePurchaseOrder(orderId, {status: 'rejected', comment}),
    {successMessage: 'Order rejected', isErrorHandled: true},
  );
}

export function useReassignOrder(): ServerMutation<void, {orderId: string; approverId: string}> {
  return useServerMutation('purchase_order', ({orderId, approverId}) => reassignPurchaseOrder(orderId, {approverId}), {
    successMessage: 'Order reassigned',
    isErrorHandled: true,
  });
}
