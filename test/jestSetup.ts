import {timeoutManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

configure({asyncUtilTimeout: 20_000});

// Cancelling a query does not clear its retry timer, which would keep a Jest worker alive after its last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: timer => clearInterval(timer),
});

function silenceMessage(level, text) {
  const logMessage = console[level];
  console[level] = (message, ...args) => {
    if (!String(message).includes(text)) {
      logMessage(message, ...args);
    }
  };
}

// Responses and socket events come from a real server at any time, so their updates cannot be wrapped in act().
silenceMessage('error', 'not wrapped in act(');
// The drawer library triggers this warning when it is imported.
silenceMessage('warn', 'InteractionManager has been deprecated');
