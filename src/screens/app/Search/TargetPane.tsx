import {startOfHour} from 'date-fns/startOfHour';
import {useState, type ReactElement} from 'react';
import type {Target} from '../../../utils/links';
import OrderDetail from '../Approvals/OrderDetail';
import EventDetail from '../Calendar/EventDetail';
import ThreadPane from '../Chat/ThreadPane';
import DocumentDetail from '../Documents/detail/DocumentDetail';
import TaskDetail from '../Tasks/TaskDetail';

interface TargetPaneProps {
  target: Target;
  /** Called when the user removes the item. */
  onClose: () => void;
}

/** The item of a search result or a notification, beside its list on a tablet. */
export default function TargetPane({target, onClose}: TargetPaneProps): ReactElement | null {
  const [openedAt] = useState(() => startOfHour(new Date()).toISOString());
  switch (target.targetType) {
    case 'channel':
      return <ThreadPane channelId={target.id} initialSequence={target.sequence} />;
    case 'document':
      return <DocumentDetail hasTitle documentId={target.id} initialSection={target.section} onDeleted={onClose} />;
    case 'task':
      return <TaskDetail taskId={target.id} onClose={onClose} />;
    case 'event':
      return <EventDetail eventId={target.id} occurrenceStart={target.occurrenceStart ?? openedAt} onClose={onClose} />;
    case 'purchase_order':
      return <OrderDetail orderId={target.id} onClose={onClose} />;
    default:
      return null;
  }
}
