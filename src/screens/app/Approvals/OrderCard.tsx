import type {ReactElement} from 'react';
import type {PurchaseOrder} from '../../../api/generated';
import RecordCard from '../../../components/RecordCard';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {formatDay} from '../../../utils/dates';
import {formatAmount} from '../../../utils/money';
import {joinCaption} from '../../../utils/text';
import DecisionButtons from './DecisionButtons';
import {ORDER_STATUS_CHIPS} from './orderLabels';

interface OrderCardProps {
  order: PurchaseOrder;
  isSelected: boolean;
  onPress: () => void;
}

export default function OrderCard({order, isSelected, onPress}: OrderCardProps): ReactElement {
  const isOwnOrder = order.requesterId === useCurrentUser().id;
  return (
    <RecordCard
      title={formatAmount(order)}
      caption={joinCaption(order.number, order.description, formatDay(order.decidedAt ?? order.createdAt))}
      status={ORDER_STATUS_CHIPS[order.status]}
      fields={[
        isOwnOrder
          ? {icon: 'account-check-outline', label: 'Approver', value: order.approverName}
          : {icon: 'account-outline', label: 'Requested by', value: order.requesterName},
        order.attachmentName
          ? {icon: 'paperclip', label: 'Attachment', value: order.attachmentName, isAccented: true}
          : {icon: 'store-outline', label: 'Supplier', value: order.supplier},
      ]}
      actions={order.capabilities.canDecide && <DecisionButtons order={order} />}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
