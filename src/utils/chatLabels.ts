import type {Channel, MessageSummary} from '../api/generated';
import {formatCount} from './text';

export const DELETED_MESSAGE_LABEL = 'This message was deleted';

export function formatChannelName({kind, name}: Channel): string {
  return kind === 'channel' ? `# ${name}` : name;
}

export function describeChannel({kind, memberIds}: Channel): string {
  return kind === 'channel' ? formatCount(memberIds.length, 'member') : 'Direct message';
}

/** A message on one line. */
export function formatMessageSummary({body, isDeleted}: Pick<MessageSummary, 'body' | 'isDeleted'>): string {
  return isDeleted ? DELETED_MESSAGE_LABEL : body.replace(/\s+/g, ' ') || 'Attachment';
}
