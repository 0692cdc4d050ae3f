export type OrderView = 'to_approve' | 'requested' | 'decided';

export type ApprovalStackParams = {
  Approvals: {view: OrderView} | undefined;
  PurchaseOrder: {orderId: string};
  NewPurchaseOrder: undefined;
};
