import {screen, waitFor} from '@testing-library/react-native';
import {Socket} from 'socket.io-client';
import {sendControlRequest} from '../../test/backend';
import {waitForSocket} from '../../test/chatApp';
import {createChatTeam, postMessage} from '../../test/chatBackend';
import {renderApp, setAppState} from '../../test/renderApp';

const ACCESS_TOKEN_LIFETIME_MS = 10 * 60_000;

const connectSocket = Socket.prototype.connect;
const connectSpy = jest.spyOn(Socket.prototype, 'connect');
const isSocketConnected = () => connectSpy.mock.contexts.at(-1).connected;

test('the socket refreshes an expired token to reconnect after the server has dropped it', async () => {
  const {manager, member, channel} = await createChatTeam();
  const device = await renderApp(member);
  await waitForSocket(device);
  const expiredSession = await sendControlRequest('/sessions', {userId: member.id, ageMs: ACCESS_TOKEN_LIFETIME_MS});
  connectSpy.mockImplementationOnce(function () {
    this.auth = {token: expiredSession.accessToken};
    return connectSocket.call(this);
  });

  device.network.dropConnections();

  await waitFor(() => expect(device.network.requestLines).toContain('POST /auth/refresh'));
  await waitFor(() => expect(isSocketConnected()).toBe(true));
  await postMessage(manager, channel, 'Back again');
  expect(await screen.findByRole('tab', {name: 'Chat, 1 unread'})).toBeOnTheScreen();
});

test('the socket is closed only while the app is in the background', async () => {
  await waitForSocket(await renderApp((await createChatTeam()).member));
  await setAppState('background');
  expect(isSocketConnected()).toBe(false);

  await setAppState('active');

  await waitFor(() => expect(isSocketConnected()).toBe(true));
});
