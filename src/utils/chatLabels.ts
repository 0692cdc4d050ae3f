import type {Channel} from '../api/generated';
import {formatCount} from './text';

export const CHAT_OFFLINE_NOTE = 'Messages will send when you reconnect';
export const DELETED_MESSAGE_LABEL = 'This message was deleted';

/** Prefixes a number sign, unless `name` already starts with one. */
export function prefixChannelName(name: string): string {
  return name.startsWith('#') ? name : `# ${name}`;
}

export function formatChannelName({kind, name}: Channel): string {
  return kind === 'channel' ? prefixChannelName(name) : name;
}

export function describeChannel({kind, memberIds}: Channel): string {
  return kind === 'channel' ? formatCount(memberIds.length, 'member') : 'Direct message';
}

/** A message on one line. */
export function formatMessageSummary({body, isDeleted}: {body: string; isDeleted?: boolean}): string {
  return isDeleted ? DELETED_MESSAGE_LABEL : body.replace(/\s+/g, ' ') || 'Attachment';
}
