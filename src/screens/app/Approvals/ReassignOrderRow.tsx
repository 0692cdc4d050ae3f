import type {ReactElement} from 'react';
import type {PurchaseOrder, User} from '../../../api/generated';
import IconDisc from '../../../components/primitives/IconDisc';
import ListRow from '../../../components/primitives/ListRow';
import RowGroup from '../../../components/primitives/RowGroup';
import ConfirmActionSheet from '../../../components/sheets/ConfirmActionSheet';
import UserPickerSheet from '../../../components/sheets/UserPickerSheet';
import {useReassignOrder} from '../../../hooks/queries/purchaseOrders';
import {openSheet} from '../../../stores/useSheetStore';
import {INELIGIBLE_APPROVER_MESSAGE} from './orderLabels';

interface ReassignOrderRowProps {
  order: PurchaseOrder;
  onReassigned: () => void;
}

export default function ReassignOrderRow({order, onReassigned}: ReassignOrderRowProps): ReactElement {
  const reassignOrder = useReassignOrder();

  function confirmReassignment(approver: User): void {
    openSheet(
      <ConfirmActionSheet
        icon="account-switch-outline"
        needsConnection
        title={`Reassign ${order.number}?`}
        message={`${approver.name} will decide it instead of ${order.approverName}.`}
        confirmLabel="Reassign order"
        errorMessages={{validation_failed: INELIGIBLE_APPROVER_MESSAGE}}
        onConfirm={() =>
          reassignOrder.mutateAsync({orderId: order.id, approverId: approver.id}).then(() => onReassigned())
        }
      />,
    );
  }

  function openApproverPicker(): void {
    openSheet(
      <UserPickerSheet
        title="New approver"
        filter={{minimumRole: 'manager'}}
        excludedIds={[order.requesterId, order.approverId]}
        onPick={confirmReassignment}
      />,
    );
  }

  return (
    <RowGroup>
      <ListRow
        title="Reassign"
        caption="Ask another manager to decide"
        leading={<IconDisc icon="account-switch-outline" />}
        hasChevron
        needsConnection
        onPress={openApproverPicker}
      />
    </RowGroup>
  );
}
