import {screen, waitFor} from '@testing-library/react-native';
import {createTestTeam} from '../../../test/backend';
import {createDevice, pressButton, pressDrawerItem, renderApp} from '../../../test/renderApp';
import {getCurrentUser} from '../../api/generated';

const ACCESS_TOKEN_LIFETIME_MS = 10 * 60_000;
const DAY_MS = 24 * 60 * 60_000;

const waitForHome = () => screen.findByText(/^Member · Operations/);

async function createDeviceWithExpiredToken() {
  return createDevice((await createTestTeam()).member, {sessionAgeMs: ACCESS_TOKEN_LIFETIME_MS});
}

async function renderHome() {
  const device = await renderApp((await createTestTeam()).member);
  await waitForHome();
  return device;
}

test('requests that meet an expired token at once share one refresh', async () => {
  const device = await createDeviceWithExpiredToken();
  await device.launchApp();

  await Promise.all(Array.from({length: 5}, () => getCurrentUser()));

  expect(device.network.requestLines.filter(line => line === 'POST /auth/refresh')).toHaveLength(1);
});

test('a lost refresh response leaves the user signed in', async () => {
  const device = await createDeviceWithExpiredToken();
  device.network.interceptRequests(/auth\/refresh/, ({dropResponse}) => dropResponse());

  await device.launchApp();

  expect(await waitForHome()).toBeVisible();
});

test.each([
  ['tokens without app storage', device => device.storedValues.clear()],
  ['app storage without its keys', device => device.keychain.clear()],
])('a launch with %s shows a clean sign-in', async (_title, eraseState) => {
  const device = await renderHome();
  eraseState(device);

  await device.launchApp();

  expect(await screen.findByLabelText('Organisation domain')).toBeVisible();
});

test('a launch in airplane mode shows cached data', async () => {
  const device = await renderHome();
  await device.setAirplaneMode(true);

  await device.launchApp();

  expect(await waitForHome()).toBeVisible();
});

test('a launch after 30 days offline asks for a full sign-in', async () => {
  const device = await renderHome();
  await device.setAirplaneMode(true);
  const tokens = JSON.parse(device.keychain.get('keychain/tokens'));
  device.keychain.set('keychain/tokens', JSON.stringify({...tokens, receivedAt: Date.now() - 30 * DAY_MS}));

  await device.launchApp();

  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeVisible();
});

test('the cache is opened with a random key from the keychain', async () => {
  const device = await createDevice((await createTestTeam()).member);
  const openStore = jest.spyOn(device.nativeServices.keyValueStorage, 'openStore');

  await device.launchApp();

  await waitFor(() => expect(device.keychain.get('keychain/store-key.cache')).toHaveLength(32));
  expect(openStore).toHaveBeenCalledWith('cache', device.keychain.get('keychain/store-key.cache'));
});

test('signing out leaves only the preferences of the installation', async () => {
  const device = await renderHome();

  await pressDrawerItem('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');

  await screen.findByLabelText('Organisation domain');
  const remainingKeys = [...device.keychain.keys(), ...device.storedValues.keys(), ...device.files.keys()];
  expect(remainingKeys.filter(key => !key.startsWith('preferences/'))).toEqual([]);
});
