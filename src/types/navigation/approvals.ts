export type OrderView = 'to_approve' | 'all_pending' | 'requested' | 'decided';

export type ApprovalStackParams = {
  Approvals: {view: OrderView} | undefined;
  PurchaseOrder: {orderId: string};
  NewPurchaseOrder: undefined;
};
