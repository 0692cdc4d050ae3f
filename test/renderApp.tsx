import {act, cleanupAsync, fireEvent, renderAsync, screen, within} from '@testing-library/react-native';
import {AppState, BackHandler, Linking} from 'react-native';
import App from '../App';
import {createMemoryDevice} from '../dev/memory/createMemoryDevice';
import {createSession} from '../src/services/session/session';
import {createTokenStore} from '../src/services/session/tokens';
import {sendControlRequest} from './backend';
import {startNetwork} from './network';
import {BACKEND_PORT} from './ports';

const SHEET_CLOSE_DURATION_MS = 200;

const networks = [];
const appStateListeners = new Set();
const backPressListeners = new Set();
const urlListeners = new Set();

function recordListeners(emitter, listeners) {
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
}

beforeEach(() => {
  AppState.currentState = 'active';
  recordListeners(AppState, appStateListeners);
  recordListeners(BackHandler, backPressListeners);
  recordListeners(Linking, urlListeners);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
});

afterEach(async () => {
  await cleanupAsync();
  networks.splice(0).forEach(network => network.stop());
});

// The sheet library does not cancel its close timer on unmount, and the timer must fire before Jest's teardown.
afterAll(() => new Promise(resolve => setTimeout(resolve, SHEET_CLOSE_DURATION_MS)));

/** Creates a device without launching the app. With `user`, the device holds that user's session. */
export async function createDevice(user, {sessionAgeMs = 0} = {}) {
  const device = createMemoryDevice();
  const {nativeServices} = device;
  const network = await startNetwork(BACKEND_PORT);
  networks.push(network);

  const signInResult = user && (await sendControlRequest('/sessions', {userId: user.id, ageMs: sessionAgeMs}));
  if (signInResult) {
    const session = createSession(nativeServices, createTokenStore(nativeServices.secureStore), []);
    await session.completeSignIn(signInResult);
    session.stopServices();
  }

  return {
    ...device,
    network,
    deviceId: signInResult?.deviceId,
    /** A cold start. It ends the running app first, and keeps what is stored on the device. */
    async launchApp() {
      await cleanupAsync();
      await renderAsync(<App nativeServices={nativeServices} config={{serverUrl: network.url}} />);
    },
    async setAirplaneMode(isEnabled) {
      network.setAvailable(!isEnabled);
      await act(async () => device.setConnected(!isEnabled));
    },
  };
}

/** Launches the whole app against the test server, signed in as `user` or signed out. */
export async function renderApp(user) {
  const device = await createDevice(user);
  await device.launchApp();
  return device;
}

/** A string matches the start of the accessible name, because a row's name continues with its caption. */
function toNamePattern(name) {
  return typeof name === 'string' ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`) : name;
}

export async function pressControl(role, name) {
  const controls = await screen.findAllByRole(role, {name: toNamePattern(name), disabled: false});
  await fireEvent.press(controls.length === 1 ? controls[0] : screen.getByRole(role, {name}));
}

export const pressButton = name => pressControl('button', name);
export const pressTab = name => pressControl('tab', name);

export async function pressDrawerItem(name) {
  await pressButton('Open menu');
  // The drawer reveals itself to assistive technology through animated props, which Jest does not apply.
  const drawerMenu = screen.getByTestId('drawer-menu', {includeHiddenElements: true});
  await fireEvent.press(within(drawerMenu).getByText(name, {includeHiddenElements: true}));
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setAppState(appState) {
  AppState.currentState = appState;
  await act(async () => [...appStateListeners].forEach(listener => listener(appState)));
}

export async function pressHardwareBack() {
  await act(async () => [...backPressListeners].reverse().some(listener => listener()));
}

export async function openLink(url) {
  await act(async () => [...urlListeners].forEach(listener => listener({url})));
}
