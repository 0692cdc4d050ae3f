import {useEffect, useMemo} from 'react';
import type {Message, UserReference} from '../../../../api/generated';
import {useAppServices} from '../../../../hooks/useAppServices';
import {useCurrentUser} from '../../../../hooks/useCurrentUser';
import {useOutboxEntries} from '../../../../hooks/useOutboxEntries';
import {MESSAGE_KIND, type MessagePayload} from '../../../../services/chat/outboxKinds';
import type {Thread} from '../../../../services/chat/thread';
import type {OutboxEntry} from '../../../../stores/useOutboxStore';

// Keeps each unsent message's identity, so that its row re-renders only when its entry changes.
const messagesByEntry = new WeakMap<OutboxEntry, Message>();

function toUnsentMessage(entry: OutboxEntry<MessagePayload>, author: UserReference): Message {
  const {clientId, status, payload} = entry;
  const message = messagesByEntry.get(entry) ?? {
    ...payload,
    id: clientId,
    clientId,
    status,
    authorId: author.id,
    authorName: author.name,
    mentions: payload.mentionedUsers.map(user => user.id),
    sequence: 0,
    changeSequence: 0,
    reactions: [],
    // It follows every sent message, so it belongs under today's separator whenever it was written.
    sentAt: new Date().toISOString(),
    editedAt: null,
    deletedAt: null,
  };
  messagesByEntry.set(entry, message);
  return message;
}

function isDelivered(entry: OutboxEntry, thread: Thread | undefined): boolean {
  return thread?.messages.some(message => message.clientId === entry.clientId) ?? false;
}

/** The thread's messages, followed by those still in the outbox. */
export function useThreadMessages(channelId: string, thread: Thread | undefined): Message[] {
  const {outbox} = useAppServices();
  const user = useCurrentUser();
  const entries = useOutboxEntries(MESSAGE_KIND, payload => payload.channelId === channelId);

  // A message counts as failed when all its acknowledgements are lost, even though the server has it.
  useEffect(() => {
    entries
      .filter(entry => entry.status === 'failed' && isDelivered(entry, thread))
      .forEach(entry => outbox.discardEntry(entry.clientId));
  }, [entries, thread, outbox]);

  return useMemo(() => {
    const unsentEntries = thread?.hasNewer ? [] : entries.filter(entry => !isDelivered(entry, thread));
    return [...(thread?.messages ?? []), ...unsentEntries.map(entry => toUnsentMessage(entry, user))];
  }, [entries, thread, user]);
}
