import {createPageSchema} from '../../http/pagination.ts';
import {defineRoute, unwrapCreateResult} from '../../http/route.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {createOrder} from './createOrder.ts';
import {CURRENCIES} from './currencies.ts';
import {countOrdersToApprove, getOrder, listOrders} from './queries.ts';
import {
  approvalCountSchema,
  currencySchema,
  decisionSchema,
  newOrderSchema,
  orderQuerySchema,
  orderWithHistorySchema,
  purchaseOrderSchema,
  reassignmentSchema,
} from './schemas.ts';
import {decideOrder, reassignOrder} from './service.ts';

export const purchaseOrderRoutes = [
  defineRoute({
    method: 'get',
    path: '/currencies',
    operationId: 'listCurrencies',
    summary: 'List the currencies that an order can use, in one page',
    response: createPageSchema('CurrencyPage', currencySchema),
    handle: async () => ({items: CURRENCIES, nextCursor: null}),
  }),
  defineRoute({
    method: 'get',
    path: '/purchase-orders',
    operationId: 'listPurchaseOrders',
    summary: 'List the orders that the caller can read, most recently raised or decided first',
    query: orderQuerySchema,
    response: createPageSchema('PurchaseOrderPage', purchaseOrderSchema),
    handle: (context, {query}) => listOrders(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/purchase-orders',
    operationId: 'createPurchaseOrder',
    summary: 'Raise an order',
    body: newOrderSchema,
    status: 201,
    response: orderWithHistorySchema,
    handle: async (context, {body, response}) => unwrapCreateResult(response, await createOrder(context, body)),
  }),
  defineRoute({
    method: 'get',
    path: '/purchase-orders/approval-count',
    operationId: 'getApprovalCount',
    summary: 'Count the pending orders that the caller must decide',
    response: approvalCountSchema,
    handle: async context => ({count: await countOrdersToApprove(context)}),
  }),
  defineRoute({
    method: 'get',
    path: '/purchase-orders/:id',
    operationId: 'getPurchaseOrder',
    summary: 'Get an order with its history',
    params: idParamsSchema,
    response: orderWithHistorySchema,
    handle: (context, {params}) => getOrder(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/purchase-orders/:id/decision',
    operationId: 'decidePurchaseOrder',
    summary: 'Approve or reject a pending order',
    params: idParamsSchema,
    body: decisionSchema,
    response: orderWithHistorySchema,
    handle: (context, {params, body}) => decideOrder(context, params.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/purchase-orders/:id/approver',
    operationId: 'reassignPurchaseOrder',
    summary: 'Give a pending order to another approver',
    params: idParamsSchema,
    body: reassignmentSchema,
    handle: (context, {params, body}) => reassignOrder(context, params.id, body.approverId),
  }),
];
