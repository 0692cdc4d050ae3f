import {screen, waitFor} from '@testing-library/react-native';
import {receiveMailedCode, sendControlRequest} from '../../../test/backend';
import {pressButton, renderApp} from '../../../test/renderApp';
import {findHomeTab, queryHomeTab, submitDomain, submitMfaCode} from '../../../test/signIn';
import {createSsoTeam} from '../../../test/signInFactors';
import {SsoFailureReason} from '../../api/generated';
import {SsoError} from '../../services/session/sso';
import {getSsoErrorMessage} from './ssoMessages';

/** Launches the app with a browser in which `email` signs in at the provider. */
async function renderAppWithBrowser(email) {
  const {nativeServices} = await renderApp();
  return jest
    .spyOn(nativeServices.authBrowser, 'openAuthSession')
    .mockImplementation(
      async authorizationUrl => (await sendControlRequest('/provider-sign-ins', {authorizationUrl, email})).callbackUrl,
    );
}

test.each(['saml', 'oauth'])('after a %s sign-in, Home opens only with a valid MFA code', async ssoType => {
  const {member} = await createSsoTeam(ssoType, {mfaRequired: true});
  await renderAppWithBrowser(member.email);
  await submitDomain(member);

  await submitMfaCode('12345');
  await screen.findByText(/That code is not right/);
  expect(queryHomeTab()).toBeNull();

  await submitMfaCode(await receiveMailedCode(member.email));
  expect(await findHomeTab()).toBeVisible();
});

test('an account that was never added is told whom to ask', async () => {
  const {member} = await createSsoTeam('saml');
  await renderAppWithBrowser(`new.${member.email}`);

  await submitDomain(member);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Ask your administrator to add you/);
});

test('a closed browser can be opened again', async () => {
  const {member} = await createSsoTeam('saml');
  const openAuthSession = (await renderAppWithBrowser(member.email)).mockResolvedValueOnce(null);
  await submitDomain(member);
  await waitFor(() => expect(openAuthSession).toHaveBeenCalled());

  await pressButton('Open sign-in page');

  expect(await findHomeTab()).toBeVisible();
});

test('each reason for a refusal has its own message', () => {
  const reasons = Object.values(SsoFailureReason);

  const messages = new Set(reasons.map(reason => getSsoErrorMessage(new SsoError(reason))));

  expect(messages.size).toBe(reasons.length);
});
