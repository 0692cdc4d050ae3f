import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {createTestTeam} from '../../../../../test/backend';
import {fillField, pressButton, pressDrawerItem, renderApp} from '../../../../../test/renderApp';
import {enrolAuthenticator, generateTotpCode} from '../../../../../test/signInFactors';

const findRecoveryCodes = () => screen.findAllByText(/^\w{5}-\w{5}$/);

async function openAuthenticatorScreen(user) {
  const device = await renderApp(user);
  await pressDrawerItem('Settings');
  await pressButton('Authenticator app');
  return device;
}

async function startEnrolment() {
  const device = await openAuthenticatorScreen((await createTestTeam()).member);
  await pressButton('Set up authenticator');
  return device;
}

async function enrolWithCopiedKey() {
  const copyText = jest.spyOn((await startEnrolment()).nativeServices.clipboard, 'copyText');
  await pressButton('Copy key');
  await fillField('Code from the app', await generateTotpCode(copyText.mock.lastCall[0]));
  await pressButton('Confirm');
}

test('the otpauth link opens the authenticator app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await startEnrolment();

  await pressButton('Open authenticator app');

  expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/^otpauth:\/\/totp\/Portico:/));
});

test('a code from the copied key leads to ten recovery codes', async () => {
  await enrolWithCopiedKey();

  expect(await findRecoveryCodes()).toHaveLength(10);
});

test('leaving unsaved recovery codes asks first', async () => {
  await enrolWithCopiedKey();
  await findRecoveryCodes();

  await pressButton('Back');

  expect(await screen.findByText('Leave without your codes?')).toBeOnTheScreen();
});

test('a recovery code removes the authenticator', async () => {
  const {member} = await createTestTeam();
  const {recoveryCodes} = await enrolAuthenticator(member);
  await openAuthenticatorScreen(member);

  await pressButton('Remove authenticator');
  await fillField('Verification code', recoveryCodes[0]);
  await pressButton('Remove');

  expect(await screen.findByRole('button', {name: 'Set up authenticator'})).toBeVisible();
});
