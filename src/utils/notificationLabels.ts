import type {Notification} from '../api/generated';
import {prefixChannelName} from './chatLabels';

const ACTIONS_BY_REASON: Record<Notification['reason'], string> = {
  message_mention: 'mentioned you',
  comment_mention: 'mentioned you in a comment',
  document_shared: 'shared a document',
  task_assigned: 'assigned you a task',
  task_completed: 'completed a task',
  event_invited: 'invited you to an event',
  event_changed: 'changed an event',
  event_cancelled: 'cancelled an event',
  approval_requested: 'asked for your approval',
  approval_reassigned: 'reassigned an order',
  order_approved: 'approved your order',
  order_rejected: 'rejected your order',
};

/** `title` says what happened, and `body` names the item. */
export function describeNotification({reason, actorName, title}: Notification): {title: string; body: string} {
  const channelName = title ? prefixChannelName(title) : 'Direct message';
  return {title: `${actorName} ${ACTIONS_BY_REASON[reason]}`, body: reason === 'message_mention' ? channelName : title};
}
