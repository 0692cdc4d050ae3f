import type {Message, ReadPosition} from '../../api/generated';
import {defineOutboxKind} from '../outbox/types';

export type MessagePayload = Pick<Message, 'channelId' | 'body' | 'mentionedUsers' | 'attachmentDocId' | 'replyTo'>;

export const MESSAGE_KIND = defineOutboxKind<MessagePayload>('message');
export const READ_POSITION_KIND = defineOutboxKind<ReadPosition>('read_position');
