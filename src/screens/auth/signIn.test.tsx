import {screen} from '@testing-library/react-native';
import {createTestTeam, receiveMailedCode} from '../../../test/backend';
import {fillField, pressButton, renderApp} from '../../../test/renderApp';

async function submitPassword({email, password}) {
  await fillField('Organisation domain', email);
  await pressButton('Continue');
  await fillField('Password', password);
  await pressButton('Sign in');
}

test('an unknown domain is explained beside the field', async () => {
  await renderApp();

  await fillField('Organisation domain', 'unknown.example');
  await pressButton('Continue');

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

  await fillField('Verification code', await receiveMailedCode(member.email));
  await pressButton('Verify');

  expect(await screen.findByText('Hi Jonas')).toBeVisible();
});
