import {useState, type ReactElement} from 'react';
import type {PurchaseOrder} from '../../../api/generated';
import Button from '../../../components/primitives/Button';
import ConfirmActionSheet from '../../../components/sheets/ConfirmActionSheet';
import {useApproveOrder} from '../../../hooks/queries/purchaseOrders';
import {openSheet} from '../../../stores/useSheetStore';
import {formatAmount} from '../../../utils/money';
import {getMaxAmountFontScale} from './amountFontScale';
import RejectOrderSheet from './RejectOrderSheet';

interface DecisionButtonsProps {
  order: PurchaseOrder;
}

export default function DecisionButtons({order}: DecisionButtonsProps): ReactElement {
  const approveOrder = useApproveOrder();
  // Keeps a comment when its sheet is dismissed. It is by order id, because a list reuses this component.
  const [draftComments] = useState(() => new Map<string, string>());

  function confirmApproval(): void {
    openSheet(
      <ConfirmActionSheet
        icon="check"
        needsConnection
        title={`Approve ${formatAmount(order)}?`}
        maxTitleFontScale={getMaxAmountFontScale(order)}
        message={`${order.number}, to ${order.supplier}. ${order.requesterName} will be told. This can't be changed.`}
        confirmLabel="Approve"
        onConfirm={() => approveOrder.mutateAsync(order.id)}
      />,
    );
  }

  function confirmRejection(): void {
    openSheet(
      <RejectOrderSheet
        order={order}
        initialComment={draftComments.get(order.id) ?? ''}
        onChangeComment={comment => draftComments.set(order.id, comment)}
      />,
    );
  }

  return (
    <>
      <Button
        variant="dangerSubtle"
        icon="close"
        label="Reject"
        accessibilityLabel={`Reject ${order.number}`}
        needsConnection
        onPress={confirmRejection}
      />
      <Button
        icon="check"
        label="Approve"
        accessibilityLabel={`Approve ${order.number}`}
        needsConnection
        onPress={confirmApproval}
      />
    </>
  );
}
