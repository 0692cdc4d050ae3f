import {markChannelRead, type Channel, type Message, type ReadPosition} from '../../api/generated';
import {useDraftAttachmentStore} from '../../stores/useDraftAttachmentStore';
import {useDraftStore} from '../../stores/useDraftStore';
import {useSessionStore} from '../../stores/useSessionStore';
import type {Unsubscribe} from '../../types/nativeServices';
import {formatChannelName} from '../../utils/chatLabels';
import type {CoreServices} from '../coreServices';
import {listOutboxEntries} from '../outbox/entries';
import type {SessionService} from '../sessionService';
import {persistStore} from '../storage/persistStore';
import {addMessageToChannelList, storeReadPosition} from './channelCache';
import {deliverMessage} from './deliverMessage';
import {MESSAGE_KIND, READ_POSITION_KIND, type MessagePayload} from './outboxKinds';
import {addMessageToThreads, trimClosedThread} from './threadCache';

export interface ChatService extends SessionService {
  /** If `attachmentDocId` is the `clientId` of a queued upload, the message waits for that upload. */
  enqueueMessage(channel: Channel, content: Omit<MessagePayload, 'channelId'>): void;
  markChannelRead(readPosition: ReadPosition): void;
  /** Puts a message from the server into its thread and the channel list. */
  storeMessage(message: Message): void;
}

export function createChatService({nativeServices, queryClient, realtime, outbox}: CoreServices): ChatService {
  const draftPersistence = persistStore(nativeServices, 'drafts', useDraftStore);
  const attachmentPersistence = persistStore(nativeServices, 'draft-attachments', useDraftAttachmentStore);
  let unsubscribe: Unsubscribe | undefined;

  function storeMessage(message: Message): void {
    addMessageToThreads(queryClient, message);
    addMessageToChannelList(queryClient, message, useSessionStore.getState().user?.id);
  }

  realtime.onEvent('message:new', storeMessage);
  realtime.onEvent('message:update', storeMessage);
  realtime.onEvent<ReadPosition>('channel:read', readPosition => storeReadPosition(queryClient, readPosition));

  outbox.registerHandler(MESSAGE_KIND, {
    async sendEntry({clientId, payload: {mentionedUsers, replyTo, ...fields}}) {
      const mentions = mentionedUsers.map(user => user.id);
      storeMessage(await deliverMessage(realtime, {...fields, clientId, mentions, replyToId: replyTo?.id}));
    },
  });

  outbox.registerHandler(READ_POSITION_KIND, {
    async sendEntry({payload}) {
      await markChannelRead(payload.channelId, {sequence: payload.sequence});
      storeReadPosition(queryClient, payload);
    },
  });

  return {
    storeMessage,

    enqueueMessage(channel, content) {
      outbox.enqueueEntry(MESSAGE_KIND, {
        queueKey: `message:${channel.id}`,
        title: `Message to ${formatChannelName(channel)}`,
        dependencyId: content.attachmentDocId ?? undefined,
        payload: {...content, channelId: channel.id},
      });
    },

    markChannelRead(readPosition) {
      const queueKey = `read:${readPosition.channelId}`;
      listOutboxEntries(READ_POSITION_KIND)
        .filter(entry => entry.queueKey === queueKey)
        .forEach(supersededEntry => outbox.discardEntry(supersededEntry.clientId));
      outbox.enqueueEntry(READ_POSITION_KIND, {queueKey, payload: readPosition});
      storeReadPosition(queryClient, readPosition);
    },

    async start(user) {
      await draftPersistence.start(user);
      await attachmentPersistence.start(user);
      unsubscribe = queryClient.getQueryCache().subscribe(event => trimClosedThread(queryClient, event));
    },

    stop() {
      unsubscribe?.();
      draftPersistence.stop();
      attachmentPersistence.stop();
    },

    async clearData(reason) {
      await Promise.all([draftPersistence.clearData(reason), attachmentPersistence.clearData(reason)]);
    },
  };
}
