import type {SearchResult, SearchTargetType} from '../../../api/generated';
import type {StatusChipProps} from '../../../components/primitives/StatusChip';
import {formatDueDate, getTaskChip} from '../../../components/tasks/taskLabels';
import {prefixChannelName} from '../../../utils/chatLabels';
import {formatDay, formatDayAndTime} from '../../../utils/dates';
import {formatAmount} from '../../../utils/money';
import {joinCaption} from '../../../utils/text';
import {ORDER_STATUS_CHIPS} from '../Approvals/orderLabels';

export const GROUP_TITLES: Record<SearchTargetType, string> = {
  user: 'People',
  document: 'Documents',
  message: 'Messages',
  task: 'Tasks',
  event: 'Events',
  purchase_order: 'Purchase orders',
};

export function formatResultCaption(result: SearchResult): string | undefined {
  switch (result.targetType) {
    case 'user':
      return undefined;
    case 'document':
      return joinCaption(
        result.isAttachment ? 'Attachment' : `Version ${result.currentVersion}`,
        formatDay(result.updatedAt),
      );
    case 'message':
      return joinCaption(
        result.isDirect ? `Chat with ${result.channelName}` : prefixChannelName(result.channelName),
        formatDayAndTime(result.sentAt),
      );
    case 'task':
      return joinCaption(result.assigneeName, result.dueDate && formatDueDate(result.dueDate));
    case 'event':
      return result.isAllDay ? joinCaption(formatDay(result.startDate), 'All day') : formatDayAndTime(result.start);
    case 'purchase_order':
      return formatAmount(result);
  }
}

export function getStatusChip(result: SearchResult): StatusChipProps | undefined {
  if (result.targetType === 'task') {
    return getTaskChip(result);
  }
  return result.targetType === 'purchase_order' ? ORDER_STATUS_CHIPS[result.status] : undefined;
}
