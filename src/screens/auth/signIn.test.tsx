import {screen} from '@testing-library/react-native';
import {createTestTeam, receiveMailedCode} from '../../../test/backend';
import {fillField, pressButton, renderApp, setAppState} from '../../../test/renderApp';
import {findHomeTab, submitDomain, submitMfaCode, submitPassword} from '../../../test/signIn';
import {enrolAuthenticator} from '../../../test/signInFactors';

async function openAuthenticatorStep() {
  const {member} = await createTestTeam();
  const authenticator = await enrolAuthenticator(member);
  await renderApp();
  await submitPassword(member);
  await screen.findByText(/your authenticator app shows/);
  return authenticator;
}

test('an unknown domain is explained beside the field', async () => {
  await renderApp();

  await submitDomain({email: 'someone@unknown.example'});

  expect(await screen.findByRole('alert')).toHaveTextContent(/No organisation uses this domain/);
});

test('a wrong password is explained', async () => {
  const {member} = await createTestTeam();
  await renderApp();

  await submitPassword({...member, password: 'not the password'});

  expect(await screen.findByText('The e-mail address or password is not right.')).toBeVisible();
});

test('the e-mailed code opens Home', async () => {
  const {member} = await createTestTeam({mfaRequired: true});
  await renderApp();
  await submitPassword(member);

  await submitMfaCode(await receiveMailedCode(member.email));

  expect(await findHomeTab()).toBeVisible();
});

test('a password chosen with an e-mailed code signs the user in', async () => {
  const {member} = await createTestTeam();
  await renderApp();
  await submitDomain(member);
  await pressButton('Set up or reset password');
  await pressButton('Send code');
  await fillField('Code from the e-mail', await receiveMailedCode(member.email));
  await fillField('New password', 'a long new password');
  await pressButton('Save password');

  await fillField('Password', 'a long new password');
  await pressButton('Sign in');

  expect(await findHomeTab()).toBeVisible();
});

test('the code screen takes the next code after a visit to the authenticator app ends in a typo', async () => {
  const {generateNextCode} = await openAuthenticatorStep();
  await setAppState('background');
  await setAppState('active');
  await submitMfaCode('12345');
  await screen.findByText(/That code is not right/);

  await submitMfaCode(await generateNextCode());

  expect(await findHomeTab()).toBeVisible();
});

test('a recovery code opens Home', async () => {
  const {recoveryCodes} = await openAuthenticatorStep();

  await pressButton('Use a recovery code');
  await submitMfaCode(recoveryCodes[0], 'Recovery code');

  expect(await findHomeTab()).toBeVisible();
});
