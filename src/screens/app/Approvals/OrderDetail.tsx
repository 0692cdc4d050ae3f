import type {ReactElement} from 'react';
import ScrollContent from '../../../components/layout/ScrollContent';
import RecordCard from '../../../components/RecordCard';
import TextCard from '../../../components/records/TextCard';
import RecordSkeleton from '../../../components/skeleton/RecordSkeleton';
import QueryView from '../../../components/states/QueryView';
import {usePurchaseOrder} from '../../../hooks/queries/purchaseOrders';
import {formatDayAndTime} from '../../../utils/dates';
import {formatAmount} from '../../../utils/money';
import {getMaxAmountFontScale} from './amountFontScale';
import DecisionButtons from './DecisionButtons';
import OrderAttachment from './OrderAttachment';
import OrderHistory from './OrderHistory';
import {ORDER_STATUS_CHIPS} from './orderLabels';
import ReassignOrderRow from './ReassignOrderRow';

interface OrderDetailProps {
  orderId: string;
  /** Called when the user has given the order to another approver. */
  onClose: () => void;
}

export default function OrderDetail({orderId, onClose}: OrderDetailProps): ReactElement {
  const orderQuery = usePurchaseOrder(orderId);
  return (
    <QueryView query={orderQuery} skeleton={<RecordSkeleton className="m-3" />}>
      {order => (
        <ScrollContent>
          <RecordCard
            title={formatAmount(order)}
            maxTitleFontScale={getMaxAmountFontScale(order)}
            caption={order.number}
            status={ORDER_STATUS_CHIPS[order.status]}
            fields={[
              {icon: 'store-outline', label: 'Supplier', value: order.supplier},
              {icon: 'clock-outline', label: 'Raised', value: formatDayAndTime(order.createdAt)},
              {icon: 'account-outline', label: 'Requested by', value: order.requesterName},
              {icon: 'account-check-outline', label: 'Approver', value: order.approverName},
            ]}
            actions={order.capabilities.canDecide && <DecisionButtons order={order} />}
          />
          <TextCard title={`Comment from ${order.approverName}`} text={order.comment} />
          <TextCard title="Description" text={order.description} />
          {order.attachmentDocId && <OrderAttachment documentId={order.attachmentDocId} name={order.attachmentName} />}
          {order.capabilities.canReassign && <ReassignOrderRow order={order} onReassigned={onClose} />}
          {order.history.length > 0 && <OrderHistory history={order.history} />}
        </ScrollContent>
      )}
    </QueryView>
  );
}
