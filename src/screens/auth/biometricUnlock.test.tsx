import {act, screen, waitFor} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {createTestOrganisation, createTestTeam, createTestUser} from '../../../test/backend';
import {pressButton, pressHardwareBack, pressTab, renderApp, setAppState} from '../../../test/renderApp';
import {enrolFingerprint, findHomeTab, queryHomeTab, submitPassword} from '../../../test/signIn';
import {ERROR_MESSAGES} from '../../api/errorMessages';
import {useConnectionStore} from '../../stores/useConnectionStore';
import {useSessionStore} from '../../stores/useSessionStore';

const MINUTE_MS = 60_000;

const findFullSignIn = () => screen.findByLabelText('Organisation domain');

async function signInWithOffer(buttonLabel = 'Turn on') {
  const team = await createTestTeam();
  const device = await renderApp();
  const unlockGate = enrolFingerprint(device);
  await submitPassword(team.member);
  await pressButton(buttonLabel);
  await screen.findByText(/^Member · Operations/);
  return {...team, device, unlockGate};
}

async function launchLockedApp(promptResult = 'failure') {
  const context = await signInWithOffer();
  context.unlockGate.mockResolvedValue(promptResult);
  await context.device.launchApp();
  return context;
}

async function leaveAppFor(durationMs) {
  await setAppState('background');
  const getNow = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + durationMs);
  await setAppState('active');
  getNow.mockRestore();
}

describe('at a cold start', () => {
  test('the app opens unlocked after "Not now"', async () => {
    const {device} = await signInWithOffer('Not now');

    await device.launchApp();

    expect(await findHomeTab()).toBeVisible();
  });

  test('Home opens only after a matching scan, even offline', async () => {
    const {device, unlockGate} = await launchLockedApp();
    await device.setAirplaneMode(true);
    await screen.findByText(/^2 attempts left/);
    expect(queryHomeTab()).toBeNull();

    unlockGate.mockResolvedValue('success');
    await pressButton('Unlock');

    expect(await findHomeTab()).toBeVisible();
  });

  test('three failed scans lead to the full sign-in', async () => {
    const {unlockGate} = await launchLockedApp();

    for (const notice of [/^2 attempts left/, /^1 attempt left/]) {
      await screen.findByText(notice);
      await pressButton('Unlock');
    }

    expect(await findFullSignIn()).toBeVisible();
    expect(unlockGate).toHaveBeenCalledTimes(3);
  });

  test('a restart does not restore a failed or an interrupted attempt', async () => {
    const {device, unlockGate} = await launchLockedApp();
    await screen.findByText(/^2 attempts left/);
    unlockGate.mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Unlock');
    await waitFor(() => expect(unlockGate).toHaveBeenCalledTimes(2));

    await device.launchApp();

    expect(await findFullSignIn()).toBeVisible();
  });
});

describe('after the fallback to the full sign-in', () => {
  test('the same user keeps their cached data', async () => {
    const {device, member} = await launchLockedApp('lockout');
    const cacheKey = device.keychain.get('keychain/store-key.cache');

    await submitPassword(member);

    await findHomeTab();
    expect(device.keychain.get('keychain/store-key.cache')).toBe(cacheKey);
  });

  test('an earlier refusal of the network no longer shows', async () => {
    const {member} = await launchLockedApp('lockout');
    await act(async () => useConnectionStore.setState({isNetworkRefused: true}));

    await submitPassword(member);

    await findHomeTab();
    expect(screen.queryByText(ERROR_MESSAGES.ip_not_allowed)).toBeNull();
  });

  test('another user finds nothing of the first', async () => {
    const {device, member, workspace} = await launchLockedApp('lockout');
    const otherUser = await createTestUser(await createTestOrganisation(), 'member', 'Noor Haddad');

    await submitPassword(otherUser);
    await pressButton('Not now');

    await findHomeTab();
    expect(screen.queryByText(/Jonas|Operations/, {includeHiddenElements: true})).toBeNull();
    expect([...device.storedValues.values()].join()).not.toMatch(new RegExp(`${member.id}|${workspace.id}`));
  });

  test("an interrupted removal of the first user's data leaves it locked", async () => {
    const {device, manager} = await launchLockedApp('lockout');
    const removePath = jest
      .spyOn(device.nativeServices.fileStore, 'removePath')
      .mockReturnValueOnce(new Promise(() => {}));
    await submitPassword(manager);
    await waitFor(() => expect(removePath).toHaveBeenCalled());
    await device.setAirplaneMode(true);

    await device.launchApp();

    expect(await screen.findByText(/^Sign in again to unlock Portico/)).toBeVisible();
  });

  test('a gate that the OS discarded is offered again', async () => {
    const {member} = await launchLockedApp('unavailable');

    await submitPassword(member);

    expect(await screen.findByText('Turn on biometric unlock?')).toBeVisible();
  });
});

describe('revocation', () => {
  const revokeDevice = admin => admin.post(`/admin/devices/${useSessionStore.getState().deviceId}/revoke`);

  test('wipes a locked app', async () => {
    const {device, admin} = await launchLockedApp();
    await screen.findByText(/^2 attempts left/);

    await revokeDevice(admin);

    await screen.findByText(ERROR_MESSAGES.device_revoked);
    expect([...device.keychain.keys()]).toEqual([]);
  });

  test('reaches a locked app on a refused network when it returns to the foreground', async () => {
    const {admin} = await signInWithOffer();
    await act(async () => useConnectionStore.setState({isNetworkRefused: true}));
    await revokeDevice(admin);

    await leaveAppFor(5 * MINUTE_MS);

    expect(await screen.findByText(ERROR_MESSAGES.device_revoked)).toBeVisible();
  });
});

describe('in the background', () => {
  test.each(['inactive', 'background'])('the content is covered while the app is %s', async appState => {
    await signInWithOffer('Not now');

    await setAppState(appState);

    expect(screen.getByTestId('app-switcher-cover')).toBeVisible();
  });

  test.each([
    ['stays unlocked after four minutes', 4, false],
    ['locks after five minutes', 5, true],
    ['locks when the clock was set back', -1, true],
  ])('the app %s', async (_title, minuteCount, isLockExpected) => {
    await signInWithOffer();

    await leaveAppFor(minuteCount * MINUTE_MS);

    expect(screen.queryByText('Portico is locked') !== null).toBe(isLockExpected);
  });

  test('an open sheet is hidden until the app is unlocked', async () => {
    const {unlockGate} = await signInWithOffer();
    await pressTab('More');
    await screen.findByRole('button', {name: 'Workspaces'});

    await leaveAppFor(5 * MINUTE_MS);
    await screen.findByText(/^2 attempts left/);
    expect(screen.queryByRole('button', {name: 'Workspaces'})).toBeNull();

    unlockGate.mockResolvedValue('success');
    await pressButton('Unlock');
    expect(await screen.findByRole('button', {name: 'Workspaces'})).toBeOnTheScreen();
  });

  test('the back button leaves a locked app instead of its hidden screen', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    await signInWithOffer();
    await pressTab('More');
    await leaveAppFor(5 * MINUTE_MS);

    await pressHardwareBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});
