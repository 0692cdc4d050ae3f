import type {ReactElement} from 'react';
import type {PurchaseOrder} from '../../../api/generated';
import RecordCard, {type RecordField} from '../../../components/RecordCard';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {formatDay} from '../../../utils/dates';
import {formatAmount} from '../../../utils/money';
import {joinCaption} from '../../../utils/text';
import {getMaxAmountFontScale} from './amountFontScale';
import DecisionButtons from './DecisionButtons';
import {ORDER_STATUS_CHIPS} from './orderLabels';

interface OrderCardProps {
  order: PurchaseOrder;
  isSelected: boolean;
  onPress: () => void;
}

/** The reader's own name is left out. */
function listOrderFields(order: PurchaseOrder, userId: string): RecordField[] {
  const fields: (RecordField | false)[] = [
    order.requesterId !== userId && {icon: 'account-outline', label: 'Requested by', value: order.requesterName},
    order.approverId !== userId && {icon: 'account-check-outline', label: 'Approver', value: order.approverName},
    order.attachmentName
      ? {icon: 'paperclip', label: 'Attachment', value: order.attachmentName, isAccented: true}
      : {icon: 'store-outline', label: 'Supplier', value: order.supplier},
  ];
  return fields.filter(field => field !== false);
}

export default function OrderCard({order, isSelected, onPress}: OrderCardProps): ReactElement {
  const user = useCurrentUser();
  return (
    <RecordCard
      title={formatAmount(order)}
      maxTitleFontScale={getMaxAmountFontScale(order)}
      caption={joinCaption(
        order.number,
        formatDay(order.decidedAt ?? order.createdAt),
        order.description.replace(/\s+/g, ' '),
      )}
      status={ORDER_STATUS_CHIPS[order.status]}
      fields={listOrderFields(order, user.id)}
      actions={order.capabilities.canDecide && <DecisionButtons order={order} />}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
