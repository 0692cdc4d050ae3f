import {QueryClient} from '@tanstack/react-query';
import fc from 'fast-check';
import {createMessage} from '../../../test/chatMessages';
import * as api from '../../api/generated';
import {getFirstSequence, getLastSequence, syncThread} from './thread';
import {addMessageToThreads, getThreadKey, loadThreadPage, trimClosedThread} from './threadCache';

const INITIAL_MESSAGE_COUNT = 130;

const createMessages = messageCount => Array.from({length: messageCount}, (_, index) => createMessage(index + 1));
const createQueryClient = () => new QueryClient({defaultOptions: {queries: {gcTime: Infinity}}});

/** One channel on a model server. A response holds the state at its request, and arrives when the test delivers it. */
function createServer() {
  const server = {messages: createMessages(INITIAL_MESSAGE_COUNT), changeCount: INITIAL_MESSAGE_COUNT, responses: []};

  function selectMessages({afterChangeSequence, aroundSequence = Infinity, beforeSequence, limit}) {
    if (afterChangeSequence !== undefined) {
      return server.messages
        .filter(message => message.changeSequence > afterChangeSequence)
        .sort((first, second) => first.changeSequence - second.changeSequence);
    }
    const sequenceBound = beforeSequence ?? aroundSequence + limit / 2;
    return server.messages
      .filter(message => message.sequence < sequenceBound)
      .slice(-limit)
      .reverse();
  }

  jest.spyOn(api, 'listMessages').mockImplementation((_channelId, query) => {
    const page = {items: selectMessages(query), nextCursor: null};
    return new Promise(resolve => server.responses.push(() => resolve(page)));
  });
  return server;
}

function writeMessage(server, sequence) {
  server.changeCount += 1;
  server.messages[sequence - 1] = createMessage(sequence, {changeSequence: server.changeCount});
  return server.messages[sequence - 1];
}

const stepArbitrary = fc.record({
  action: fc.constantFrom('send', 'edit', 'sync', 'older', 'newer', 'respond'),
  index: fc.nat(INITIAL_MESSAGE_COUNT - 1),
  isEventDropped: fc.boolean(),
});

async function runSteps(aroundSequence, steps) {
  const server = createServer();
  const queryClient = createQueryClient();
  const queryKey = getThreadKey('channel', aroundSequence);
  const getThread = () => queryClient.getQueryData(queryKey);
  const requests = [];

  function startSync() {
    const channel = {id: 'channel', lastSequence: server.messages.length, lastChangeSequence: server.changeCount};
    requests.push(
      syncThread(channel, aroundSequence, getThread).then(data => queryClient.setQueryData(queryKey, data)),
    );
  }

  async function deliverResponse(index) {
    server.responses.splice(index, 1)[0]();
    await requests.splice(index, 1)[0];
  }

  startSync();
  await deliverResponse(0);
  for (const {action, index, isEventDropped} of steps) {
    if (action === 'send' || action === 'edit') {
      const message = writeMessage(server, (action === 'send' ? server.messages.length : index) + 1);
      if (!isEventDropped) {
        addMessageToThreads(queryClient, message);
      }
    } else if (action === 'sync') {
      startSync();
    } else if (action !== 'respond') {
      requests.push(loadThreadPage(queryClient, 'channel', aroundSequence, action));
    } else if (requests.length > 0) {
      await deliverResponse(index % requests.length);
    }
  }
  while (requests.length > 0) {
    await deliverResponse(0);
  }
  if (getThread().changeSequence < server.changeCount) {
    startSync();
    await deliverResponse(0);
  }
  return {thread: getThread(), serverMessages: server.messages};
}

test("after a catch-up a thread equals the server's, whatever was dropped or overlapped", async () => {
  const property = fc.asyncProperty(
    fc.option(fc.integer({min: 1, max: INITIAL_MESSAGE_COUNT}), {nil: undefined, freq: 2}),
    fc.array(stepArbitrary, {maxLength: 30, size: 'max'}),
    async (aroundSequence, steps) => {
      const {thread, serverMessages} = await runSteps(aroundSequence, steps);

      const endIndex = thread.hasNewer ? getLastSequence(thread) : undefined;
      expect(thread.messages).toEqual(serverMessages.slice(getFirstSequence(thread) - 1, endIndex));
    },
  );

  await fc.assert(property, {seed: 20270108, numRuns: 300});
});

test('a thread that is not on screen keeps only its newest 200 messages', () => {
  const queryClient = createQueryClient();
  queryClient.getQueryCache().subscribe(event => trimClosedThread(queryClient, event));
  const queryKey = getThreadKey('channel');

  queryClient.setQueryData(queryKey, {messages: createMessages(250), hasNewer: false, changeSequence: 250});

  expect(getFirstSequence(queryClient.getQueryData(queryKey))).toBe(51);
});
