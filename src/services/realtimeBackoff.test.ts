import {Socket} from 'socket.io-client';
import {configureApiClient} from '../api/client';
import {useConnectionStore} from '../stores/useConnectionStore';
import {createRealtime} from './realtime';

const SERVER_URL = 'http://localhost';
// Ends a reconnect loop, which would otherwise never return to the test.
const MAX_FAILURE_COUNT = 50;

test('the socket backs off on a network that blocks WebSockets', async () => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const connectSpy = jest.spyOn(Socket.prototype, 'connect').mockImplementation(function () {
    if (connectSpy.mock.calls.length <= MAX_FAILURE_COUNT) {
      this.listeners('connect_error').forEach(listener => listener(new Error('websocket error')));
    }
    return this;
  });
  configureApiClient({
    serverUrl: SERVER_URL,
    getAccessToken: async () => 'token',
    // The reachability check that follows each failure finds the server, over HTTP.
    onError: () => setTimeout(() => useConnectionStore.setState({isOnline: true}), 10),
  });
  const realtime = createRealtime(SERVER_URL);

  realtime.start();
  await jest.advanceTimersByTimeAsync(10_000);
  realtime.stop();

  // At 0, 1, 3 and 7 s.
  expect(connectSpy).toHaveBeenCalledTimes(4);
});
