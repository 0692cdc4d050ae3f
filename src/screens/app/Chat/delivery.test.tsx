import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Socket} from 'socket.io-client';
import {
  attachFile,
  disableSocket,
  getListedMessages,
  navigateToThread,
  openMessageActions,
  renderThread,
  sendText,
  waitForSocket,
} from '../../../../test/chatApp';
import {createChatTeam, listServerMessages, postMessage, postMessages} from '../../../../test/chatBackend';
import {pressButton, renderApp, setAppState} from '../../../../test/renderApp';
import {useOutboxStore} from '../../../stores/useOutboxStore';

const SEND_REQUEST = /^POST \/channels\/.*\/messages/;

const getBodies = messages => messages.map(message => message.body);
const waitForEmptyOutbox = () => waitFor(() => expect(useOutboxStore.getState().entries).toEqual([]));

let socketSpy;
afterEach(() => socketSpy?.mockRestore());

async function sendFile(device) {
  await attachFile(device);
  await pressButton('Send');
}

async function renderFailedMessage() {
  const team = await createChatTeam();
  socketSpy = disableSocket();
  const device = await renderThread(team.member);
  device.network.interceptRequests(SEND_REQUEST, ({respond}) => respond(500, {code: 'internal_error'}), 3);
  await sendText('Can they deliver?');
  await screen.findByText('Not sent');
  return team;
}

test('a message written offline is pending until the device reconnects', async () => {
  const device = await renderThread((await createChatTeam()).member);
  await device.setAirplaneMode(true);
  await sendText('Boarding now');
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  await device.setAirplaneMode(false);

  expect(await screen.findByLabelText(/^Message from you, sent/)).toBeOnTheScreen();
});

test('a message sent again after a lost acknowledgement exists once', async () => {
  const {manager, member, channel} = await createChatTeam();
  const device = await renderThread(member);
  await waitForSocket(device);
  const receiveEvent = Socket.prototype.onevent;
  socketSpy = jest.spyOn(Socket.prototype, 'onevent').mockImplementation(function (packet) {
    if (packet.data[0] === 'message:ack') {
      socketSpy.mockRestore();
      device.network.dropConnections();
    } else {
      receiveEvent.call(this, packet);
    }
  });

  await sendText('@Amara Diallo hello');
  await waitForEmptyOutbox();

  expect(await listServerMessages(manager, channel)).toHaveLength(1);
  expect(screen.getAllByText('@Amara Diallo hello')).toHaveLength(1);
});

test('messages queued before a restart keep their order when the first send is slow', async () => {
  const {manager, member, channel} = await createChatTeam();
  const device = await renderThread(member);
  await device.setAirplaneMode(true);
  for (const text of ['1', '2', '3']) {
    await sendText(text);
  }
  await device.launchApp();
  await navigateToThread();
  device.network.requestLines.length = 0;
  const slowSend = new Promise(resolve => device.network.interceptRequests(SEND_REQUEST, resolve));

  await device.setAirplaneMode(false);
  await waitForSocket(device);
  (await slowSend).forward();

  await waitForEmptyOutbox();
  expect(getBodies(await listServerMessages(manager, channel))).toEqual(['1', '2', '3']);
});

test('120 missed messages, plus one during the catch-up, appear once each', async () => {
  const {manager, member, channel} = await createChatTeam();
  await postMessage(manager, channel, 'Before');
  const device = await renderThread(member);
  await screen.findByText('Before');
  await device.setAirplaneMode(true);
  await postMessages(manager, channel, 120);
  const catchUp = new Promise(resolve => device.network.interceptRequests(/afterChangeSequence/, resolve));

  await device.setAirplaneMode(false);
  const {request, respond} = await catchUp;
  const stalePage = await member.get(request.url);
  await postMessage(manager, channel, 'During');
  respond(200, stalePage);

  const serverMessages = await listServerMessages(member, channel);
  await waitFor(() => expect(getListedMessages()).toEqual(serverMessages));
});

test('changes made while the app was in the background appear on its return', async () => {
  const {manager, member, channel} = await createChatTeam();
  const editedMessage = await postMessage(manager, channel, 'To be edited');
  const deletedMessage = await postMessage(manager, channel, 'To be deleted');
  await renderThread(member);
  await screen.findByText('To be deleted');
  await setAppState('background');
  await manager.patch(`/messages/${editedMessage.id}`, {body: 'Corrected'});
  await manager.delete(`/messages/${deletedMessage.id}`);

  await setAppState('active');

  expect(await screen.findByText('This message was deleted')).toBeOnTheScreen();
  expect(getListedMessages()).toEqual(await listServerMessages(member, channel));
});

test("a reply follows its question when the asker's clock is ten minutes fast", async () => {
  const {manager, member, channel} = await createChatTeam();
  const SystemDate = Date;
  const getFastTime = () => SystemDate.now() + 10 * 60_000;
  globalThis.Date = new Proxy(SystemDate, {
    construct: (target, args) => new target(...(args.length > 0 ? args : [getFastTime()])),
    get: (target, key) => (key === 'now' ? getFastTime : target[key]),
  });
  try {
    await renderThread(member);
    await sendText('Question');
    await waitForEmptyOutbox();

    await postMessage(manager, channel, 'Reply');

    await waitFor(() => expect(getBodies(getListedMessages())).toEqual(['Question', 'Reply']));
  } finally {
    globalThis.Date = SystemDate;
  }
});

test('the unread count falls to 0 when another device reads the messages', async () => {
  const {manager, member, channel} = await createChatTeam();
  await waitForSocket(await renderApp(member));
  await postMessages(manager, channel, 4);
  await screen.findByRole('tab', {name: 'Chat, 4 unread'});

  await member.put(`/channels/${channel.id}/read`, {sequence: 4});

  expect(await screen.findByLabelText('Chat')).toBeOnTheScreen();
});

test('a thread read offline is read on the server after reconnecting', async () => {
  const {manager, member, channel} = await createChatTeam();
  await postMessage(member, channel, 'Cached');
  const device = await renderThread(member);
  await screen.findByText('Cached');
  await pressButton('Channel details');
  await postMessage(manager, channel, 'Unread');
  await screen.findByText('Unread', {includeHiddenElements: true});
  await device.setAirplaneMode(true);
  await pressButton('Back');
  expect((await member.get(`/channels/${channel.id}`)).unreadCount).toBe(1);

  await device.setAirplaneMode(false);

  await waitFor(async () => expect((await member.get(`/channels/${channel.id}`)).unreadCount).toBe(0));
});

test('Retry sends a message that failed three times', async () => {
  await renderFailedMessage();

  await fireEvent.press(screen.getByText('Retry'));

  expect(await screen.findByLabelText(/^Message from you, sent/)).toBeOnTheScreen();
});

test("a failed message's actions offer Retry", async () => {
  await renderFailedMessage();
  await openMessageActions('Can they deliver?');
  await screen.findByText('Copy text');

  await pressButton('Retry');

  expect(await screen.findByLabelText(/^Message from you, sent/)).toBeOnTheScreen();
});

test('Discard removes a failed message', async () => {
  await renderFailedMessage();
  await fireEvent.press(screen.getByText('Discard'));

  await pressButton('Discard message');

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('a file attached offline is delivered after a restart', async () => {
  const {manager, member, channel} = await createChatTeam();
  const device = await renderThread(member);
  await device.setAirplaneMode(true);
  await sendFile(device);
  await screen.findByText('Pending');

  await device.launchApp();
  await device.setAirplaneMode(false);

  await waitFor(async () => expect(await listServerMessages(manager, channel)).toHaveLength(1));
  const [{attachmentDocId}] = await listServerMessages(manager, channel);
  expect((await manager.get(`/documents/${attachmentDocId}`)).name).toBe('notes.txt');
});
