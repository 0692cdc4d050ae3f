import {screen, waitFor} from '@testing-library/react-native';
import {openAdminScreen} from '../../../../../test/admin';
import {fillField, pressButton, pressControl, pressTab} from '../../../../../test/renderApp';
import {getProviderSettings} from '../../../../../test/signInFactors';

async function submitOidcSettings({issuer, clientId, clientSecret}) {
  await pressTab('OpenID');
  await fillField('Issuer', issuer);
  await fillField('Client ID', clientId);
  await fillField('Client secret', clientSecret);
  await pressButton('Save changes');
  await pressButton('Turn on');
}

test("an administrator turns SAML on with the address of the provider's metadata", async () => {
  const {admin} = await openAdminScreen('Single sign-on');

  await pressTab('SAML');
  await fillField('Provider metadata', (await getProviderSettings('saml')).metadataUrl);
  await pressControl('switch', 'Create members at first sign-in');
  await pressButton('Save changes');
  await pressButton('Turn on');

  await screen.findByText('On, through SAML');
  expect(await admin.get('/admin/sso')).toMatchObject({ssoType: 'saml', createsMembers: true});
});

test('a saved client secret is no longer in the form', async () => {
  await openAdminScreen('Single sign-on');

  await submitOidcSettings(await getProviderSettings('oauth'));

  await screen.findByText('Leave this empty to keep the saved secret.');
  await waitFor(() => expect(screen.getByLabelText('Client secret')).toHaveDisplayValue(''));
});

test('changing the protocol warns that the saved provider is deleted', async () => {
  await openAdminScreen('Single sign-on');
  await submitOidcSettings(await getProviderSettings('oauth'));
  await screen.findByText('On, through OpenID Connect');
  await screen.findByRole('button', {name: 'Save changes', busy: false});

  await pressTab('SAML');
  await fillField('Provider metadata', (await getProviderSettings('saml')).metadataUrl);
  await pressButton('Save changes');

  expect(await screen.findByText(/^Your current provider's details are deleted/)).toBeOnTheScreen();
});

test('the confirmation is disabled offline', async () => {
  const {device} = await openAdminScreen('Single sign-on');
  await pressTab('SAML');
  await fillField('Provider metadata', (await getProviderSettings('saml')).metadataUrl);
  await pressButton('Save changes');
  await screen.findByRole('button', {name: 'Turn on', disabled: false});

  await device.setAirplaneMode(true);

  await waitFor(() => expect(screen.getByRole('button', {name: /^Turn on/})).toBeDisabled());
});

test('a refused issuer is explained beside its field', async () => {
  await openAdminScreen('Single sign-on');

  await submitOidcSettings({issuer: 'not an address', clientId: 'portico', clientSecret: 'secret'});

  expect(await screen.findByRole('alert')).toHaveTextContent(/No OpenID Connect provider answered/);
});

test('the reply URL can be copied for the provider', async () => {
  const {device, organisation} = await openAdminScreen('Single sign-on');
  const copyText = jest.spyOn(device.nativeServices.clipboard, 'copyText');

  await pressTab('SAML');
  await pressButton('Copy Reply URL');

  expect(copyText).toHaveBeenCalledWith(expect.stringContaining(`/auth/saml/${organisation.domain}/acs`));
});
