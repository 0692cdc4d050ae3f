import type {ReactElement} from 'react';
import type {NewPurchaseOrder, PurchaseOrder} from '../../../../api/generated';
import ConfirmActionSheet from '../../../../components/sheets/ConfirmActionSheet';
import {useCreateOrder} from '../../../../hooks/queries/purchaseOrders';
import {useNativeServices} from '../../../../hooks/useAppServices';
import {formatAmount} from '../../../../utils/money';
import {getMaxAmountFontScale} from '../amountFontScale';
import {INELIGIBLE_APPROVER_MESSAGE} from '../orderLabels';

const COMPARED_FIELDS = ['supplier', 'description', 'amount', 'currency', 'approverId'] as const;

interface SendOrderSheetProps {
  newOrder: NewPurchaseOrder;
  approverName: string;
  attachmentName: string | null;
  onSent: () => void;
}

/** After a lost response the user may edit the form and send it again, which returns the first order. */
function describeResult(order: PurchaseOrder, newOrder: NewPurchaseOrder, attachmentName: string | null): string {
  // The order holds a copy of a filed document, with another id.
  const isSameAttachment = order.attachmentName === attachmentName;
  return isSameAttachment && COMPARED_FIELDS.every(field => order[field] === newOrder[field])
    ? `${order.number} sent to ${order.approverName}`
    : `${order.number} had already been sent, without your later edits`;
}

export default function SendOrderSheet({
  newOrder,
  approverName,
  attachmentName,
  onSent,
}: SendOrderSheetProps): ReactElement {
  const {toast} = useNativeServices();
  const createOrder = useCreateOrder();

  async function sendOrder(): Promise<void> {
    toast.showMessage(describeResult(await createOrder.mutateAsync(newOrder), newOrder, attachmentName));
    onSent();
  }

  return (
    <ConfirmActionSheet
      icon="stamper"
      needsConnection
      title={`Request ${formatAmount(newOrder)}?`}
      maxTitleFontScale={getMaxAmountFontScale(newOrder)}
      message={`${approverName} will be asked to approve this order from ${newOrder.supplier}. It can't be edited afterwards.`}
      confirmLabel="Send order"
      errorMessages={{
        validation_failed: INELIGIBLE_APPROVER_MESSAGE,
        not_found: 'The attachment is no longer available. Choose another one.',
      }}
      onConfirm={sendOrder}
    />
  );
}
