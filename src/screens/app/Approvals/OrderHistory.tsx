import type {ReactElement} from 'react';
import type {PurchaseOrderAction, PurchaseOrderHistoryEntry} from '../../../api/generated';
import type {IconName} from '../../../components/primitives/Icon';
import IconDisc from '../../../components/primitives/IconDisc';
import ListRow from '../../../components/primitives/ListRow';
import RowGroup from '../../../components/primitives/RowGroup';
import type {Tone} from '../../../components/primitives/tones';
import {formatDayAndTime} from '../../../utils/dates';

const ACTION_DISCS: Record<PurchaseOrderAction, {icon: IconName; tone: Tone}> = {
  requested: {icon: 'send-outline', tone: 'accent'},
  reassigned: {icon: 'account-switch-outline', tone: 'warning'},
  approved: {icon: 'check', tone: 'success'},
  rejected: {icon: 'close', tone: 'danger'},
};

interface OrderHistoryProps {
  history: PurchaseOrderHistoryEntry[];
}

function describeEntry({action, actorName, approverName}: PurchaseOrderHistoryEntry): string {
  const descriptions = {
    requested: `${actorName} sent it to ${approverName}`,
    reassigned: `${actorName} reassigned it to ${approverName}`,
    approved: `${actorName} approved it`,
    rejected: `${actorName} rejected it`,
  };
  return descriptions[action];
}

export default function OrderHistory({history}: OrderHistoryProps): ReactElement {
  return (
    <RowGroup caption="History">
      {history.map((entry, index) => (
        <ListRow
          key={index}
          title={describeEntry(entry)}
          isTitleUnabridged
          caption={formatDayAndTime(entry.at)}
          leading={<IconDisc {...ACTION_DISCS[entry.action]} />}
        />
      ))}
    </RowGroup>
  );
}
