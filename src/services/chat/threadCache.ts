import type {QueryCacheNotifyEvent, QueryClient, QueryKey} from '@tanstack/react-query';
import {listMessages, type Message} from '../../api/generated';
import {
  applyLiveMessage,
  getFirstSequence,
  getLastSequence,
  mergeMessages,
  THREAD_PAGE_SIZE,
  type Thread,
} from './thread';

const MAX_CLOSED_THREAD_LENGTH = 200;

export type PageDirection = 'older' | 'newer';

/** Without `aroundSequence`, the key of the newest messages. It is also a prefix of the channel's other threads. */
export function getThreadKey(channelId: string, aroundSequence?: number): QueryKey {
  return ['channel', 'thread', channelId, ...(aroundSequence === undefined ? [] : [aroundSequence])];
}

export function addMessageToThreads(queryClient: QueryClient, message: Message): void {
  queryClient.setQueriesData<Thread>(
    {queryKey: getThreadKey(message.channelId)},
    thread => thread && applyLiveMessage(thread, message),
  );
}

/** Sequences have no gaps, so the next newer page is the one that ends a page's length after the thread. */
function getBeforeSequence(thread: Thread, direction: PageDirection): number {
  return direction === 'older' ? getFirstSequence(thread) : getLastSequence(thread) + THREAD_PAGE_SIZE + 1;
}

export async function loadThreadPage(
  queryClient: QueryClient,
  channelId: string,
  aroundSequence: number | undefined,
  direction: PageDirection,
): Promise<void> {
  const queryKey = getThreadKey(channelId, aroundSequence);
  const initialThread = queryClient.getQueryData<Thread>(queryKey);
  if (!initialThread) {
    return;
  }
  const beforeSequence = getBeforeSequence(initialThread, direction);
  const {items} = await listMessages(channelId, {beforeSequence, limit: THREAD_PAGE_SIZE});
  const thread = queryClient.getQueryData<Thread>(queryKey);
  // A thread that was trimmed or replaced meanwhile no longer adjoins the page.
  if (thread && getBeforeSequence(thread, direction) === beforeSequence) {
    queryClient.setQueryData<Thread>(queryKey, {
      messages: mergeMessages(thread.messages, items),
      hasNewer: direction === 'newer' ? items[0]?.sequence === beforeSequence - 1 : thread.hasNewer,
      // Changes to the page's messages that arrived during the request were skipped, so a catch-up repeats them.
      changeSequence: Math.min(thread.changeSequence, initialThread.changeSequence),
    });
  }
}

/** Drops the old messages of a thread that is not on screen, so that the stored cache stays small. */
export function trimClosedThread(queryClient: QueryClient, {type, query}: QueryCacheNotifyEvent): void {
  const [entityType, queryType] = query.queryKey;
  if (type === 'removed' || entityType !== 'channel' || queryType !== 'thread' || query.getObserversCount() > 0) {
    return;
  }
  const thread: Thread | undefined = query.state.data;
  if (thread && thread.messages.length > MAX_CLOSED_THREAD_LENGTH) {
    queryClient.setQueryData(query.queryKey, {...thread, messages: thread.messages.slice(-MAX_CLOSED_THREAD_LENGTH)});
  }
}
