export type ApprovalStackParams = {
  Approvals: undefined;
  PurchaseOrder: {orderId: string};
};
