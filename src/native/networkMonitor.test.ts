import NetInfo from '@react-native-community/netinfo';
import {networkMonitor} from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn(), addEventListener: jest.fn()}));

test("turns off the library's reachability requests", () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [{isConnected: true, isInternetReachable: false}, true],
  [{isConnected: null}, true],
  [{isConnected: false}, false],
])('translates the state %j to %s', (state, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(handleState => handleState(state));

  networkMonitor.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
