import {listMessages, type Channel, type Message} from '../../api/generated';
import {MAX_PAGE_SIZE} from '../../config/limits';

export const THREAD_PAGE_SIZE = 50;

/** A run of consecutive messages of one channel. */
export interface Thread {
  /** Oldest first. */
  messages: Message[];
  /** Whether the run stops short of the channel's newest message. */
  hasNewer: boolean;
  /** The sync cursor: `messages` reflects every change up to this one. */
  changeSequence: number;
}

export function getFirstSequence({messages}: Thread): number {
  return messages[0]?.sequence ?? 1;
}

export function getLastSequence({messages}: Thread): number {
  return messages.at(-1)?.sequence ?? 0;
}

/** Returns undefined while the thread does not reach back to `readSequence`. */
export function findFirstUnreadMessage(thread: Thread, readSequence: number, userId: string): Message | undefined {
  if (getFirstSequence(thread) > readSequence + 1) {
    return undefined;
  }
  return thread.messages.find(({sequence, authorId}) => sequence > readSequence && authorId !== userId);
}

/** Keeps the newer copy of each message. An unchanged message keeps its identity, so its row does not re-render. */
export function mergeMessages(messages: Message[], receivedMessages: Message[]): Message[] {
  const messagesBySequence = new Map(messages.map(message => [message.sequence, message]));
  for (const message of receivedMessages) {
    if (message.changeSequence > (messagesBySequence.get(message.sequence)?.changeSequence ?? 0)) {
      messagesBySequence.set(message.sequence, message);
    }
  }
  return [...messagesBySequence.values()].sort((first, second) => first.sequence - second.sequence);
}

function applyChanges(thread: Thread, changedMessages: Message[], changeSequence: number): Thread {
  const messagesInRange = changedMessages.filter(
    ({sequence}) => sequence >= getFirstSequence(thread) && (!thread.hasNewer || sequence <= getLastSequence(thread)),
  );
  return {...thread, messages: mergeMessages(thread.messages, messagesInRange), changeSequence};
}

/** Applies a message from an event or a response. After a missed change the cursor stays, for a catch-up. */
export function applyLiveMessage(thread: Thread, message: Message): Thread {
  const isNextChange = message.changeSequence === thread.changeSequence + 1;
  return applyChanges(thread, [message], isNextChange ? message.changeSequence : thread.changeSequence);
}

async function fetchThread(channel: Channel, aroundSequence: number | undefined): Promise<Thread> {
  const {items} = await listMessages(channel.id, {aroundSequence, limit: THREAD_PAGE_SIZE});
  return {
    messages: mergeMessages([], items),
    hasNewer: aroundSequence !== undefined && (items[0]?.sequence ?? 0) < channel.lastSequence,
    // `channel` was read before the page, so the page reflects at least its changes.
    changeSequence: channel.lastChangeSequence,
  };
}

/** Brings the cached thread up to date. It starts afresh without one, or after more than a page of changes. */
export async function syncThread(
  channel: Channel,
  aroundSequence: number | undefined,
  getCachedThread: () => Thread | undefined,
): Promise<Thread> {
  const initialThread = getCachedThread();
  if (!initialThread) {
    return fetchThread(channel, aroundSequence);
  }
  const afterChangeSequence = initialThread.changeSequence;
  const {items, nextCursor} = await listMessages(channel.id, {afterChangeSequence, limit: MAX_PAGE_SIZE});
  if (nextCursor) {
    return fetchThread(channel, aroundSequence);
  }
  // Events and pages may have arrived during the request, and a page may have moved the cursor back.
  const thread = getCachedThread() ?? initialThread;
  const changeSequence =
    thread.changeSequence < afterChangeSequence
      ? thread.changeSequence
      : Math.max(thread.changeSequence, channel.lastChangeSequence, items.at(-1)?.changeSequence ?? 0);
  return applyChanges(thread, items, changeSequence);
}
