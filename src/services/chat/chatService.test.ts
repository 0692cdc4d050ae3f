import {EventEmitter} from 'node:events';
import {QueryClient} from '@tanstack/react-query';
import fc from 'fast-check';
import {createMemoryDevice} from '../../../dev/memory/createMemoryDevice';
import {createMessage} from '../../../test/chatMessages';
import {useConnectionStore} from '../../stores/useConnectionStore';
import {listOutboxEntries} from '../outbox/entries';
import {createOutbox} from '../outbox/outbox';
import {createChatService} from './chatService';
import {MESSAGE_KIND} from './outboxKinds';

const CHANNEL_IDS = ['first', 'second'];
const PROPERTY_OPTIONS = {seed: 20270108, numRuns: 100};

/** A socket to a model server that stores each `clientId` once. Each send takes the next of `transmissions`. */
function createLossySocket(storedMessages, transmissions) {
  const emitter = new EventEmitter();

  function addListener(eventName, listener) {
    emitter.on(eventName, listener);
    return () => emitter.off(eventName, listener);
  }

  function receiveMessage(payload, {outcome, isDisconnected}) {
    if (outcome !== 'send_dropped' && !storedMessages.some(message => message.clientId === payload.clientId)) {
      storedMessages.push(createMessage(storedMessages.length + 1, payload));
    }
    if (outcome === 'acknowledged') {
      const message = storedMessages.find(({clientId}) => clientId === payload.clientId);
      emitter.emit('message:ack', {clientId: payload.clientId, message});
    } else if (isDisconnected) {
      emitter.emit('disconnect');
    }
  }

  return {
    isConnected: () => true,
    onEvent: addListener,
    onDisconnect: listener => addListener('disconnect', listener),
    reconnectSocket: () => emitter.emit('disconnect'),
    emitEvent(_eventName, payload) {
      const transmission = transmissions.shift() ?? {outcome: 'acknowledged', delayMs: 0};
      setTimeout(() => receiveMessage(payload, transmission), transmission.delayMs);
    },
  };
}

async function startServices(nativeServices, realtime) {
  const outbox = createOutbox(nativeServices, async () => useConnectionStore.getState().isOnline);
  const chat = createChatService({nativeServices, realtime, outbox, queryClient: new QueryClient()});
  await outbox.start({id: 'author'});
  return {outbox, chat};
}

/** Runs `steps`, and then lets the outbox finish. Each message's body is its index in `writtenMessages`. */
async function runScenario({steps, transmissions}) {
  const {nativeServices} = createMemoryDevice();
  const remainingTransmissions = [...transmissions];
  const writtenMessages = [];
  const storedMessages = [];
  const launchApp = () => startServices(nativeServices, createLossySocket(storedMessages, remainingTransmissions));
  let services = await launchApp();

  for (const {action, channelId, delayMs} of steps) {
    if (action === 'write') {
      const body = String(writtenMessages.length);
      writtenMessages.push({channelId, body});
      services.chat.enqueueMessage({id: channelId}, {body, mentionedUsers: [], attachmentDocId: null, replyTo: null});
    } else if (action === 'restart') {
      services.outbox.stop();
      services = await launchApp();
    } else {
      useConnectionStore.setState({isOnline: action === 'go_online'});
    }
    await jest.advanceTimersByTimeAsync(delayMs);
  }
  useConnectionStore.setState({isOnline: true});
  await jest.runAllTimersAsync();

  const failedEntries = listOutboxEntries(MESSAGE_KIND).filter(entry => entry.status === 'failed');
  remainingTransmissions.length = 0;
  failedEntries.forEach(entry => services.outbox.retryEntry(entry.clientId));
  await jest.runAllTimersAsync();
  services.outbox.stop();
  return {writtenMessages, storedMessages, retriedBodies: failedEntries.map(entry => entry.payload.body)};
}

const delayArbitrary = fc.constantFrom(0, 40, 2000, 20_000);

const scenarioArbitrary = fc.record({
  steps: fc.array(
    fc.record({
      action: fc.constantFrom('write', 'write', 'write', 'restart', 'go_offline', 'go_online'),
      channelId: fc.constantFrom(...CHANNEL_IDS),
      delayMs: delayArbitrary,
    }),
    {maxLength: 20, size: 'max'},
  ),
  transmissions: fc.array(
    fc.record({
      outcome: fc.constantFrom('acknowledged', 'send_dropped', 'acknowledgement_dropped'),
      isDisconnected: fc.boolean(),
      delayMs: delayArbitrary,
    }),
    {maxLength: 30, size: 'max'},
  ),
});

const getBodies = messages => messages.map(message => message.body);

beforeEach(() => jest.useFakeTimers());

test('every message is stored exactly once, despite drops and restarts', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
    const {writtenMessages, storedMessages} = await runScenario(scenario);

    expect(getBodies(storedMessages).sort()).toEqual(getBodies(writtenMessages).sort());
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test("a channel's messages keep their order, except those that the user had to retry", async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
    const {writtenMessages, storedMessages, retriedBodies} = await runScenario(scenario);

    for (const channelId of CHANNEL_IDS) {
      const isCompared = message => message.channelId === channelId && !retriedBodies.includes(message.body);
      expect(getBodies(storedMessages.filter(isCompared))).toEqual(getBodies(writtenMessages.filter(isCompared)));
    }
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
