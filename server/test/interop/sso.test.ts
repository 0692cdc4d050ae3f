import {expect, onTestFinished, test} from 'vitest';
import {startOidcProvider} from '../../dev/identityProviders/oidcProvider.ts';
import {anonymousClient, receiveMailedCode} from '../clients.ts';
import {createTestOrganisation, createTestUser} from '../factories.ts';
import {authoriseAtProvider, createSsoOrganisation, exchangeCode} from '../sso.ts';
import {testServer} from '../testServer.ts';
import {startSimpleSamlPhp} from './simpleSamlPhp.ts';

/** Each side is configured from the other's published metadata. */
async function connectSimpleSamlPhp(organisation, admin, attributesByUsername) {
  const {text: serviceProviderMetadata} = await anonymousClient.get(`/auth/saml/${organisation.domain}/metadata`);
  const {metadataUrl, stop} = await startSimpleSamlPhp({serviceProviderMetadata, attributesByUsername});
  onTestFinished(stop);
  await admin.put('/admin/sso', {ssoType: 'saml', metadataUrl, createsMembers: true}).expect(200);
}

async function signInWithMfa(organisation, username, email) {
  const {challengeId} = (await exchangeCode(await authoriseAtProvider(organisation, username)).expect(200)).body;
  return (await anonymousClient.post('/auth/mfa', {challengeId, mfaCode: await receiveMailedCode(email)})).body.user;
}

test('SimpleSAMLphp signs in a user by their mail attribute', async () => {
  const organisation = await createTestOrganisation();
  const admin = await createTestUser(organisation, 'admin');
  await connectSimpleSamlPhp(organisation, admin, {priya: {mail: [admin.email]}});

  expect(await signInWithMfa(organisation, 'priya', admin.email)).toMatchObject({id: admin.id});
});

test("SimpleSAMLphp supplies a new member's name", async () => {
  const organisation = await createTestOrganisation();
  const email = `zoe@${organisation.domain}`;
  await connectSimpleSamlPhp(organisation, await createTestUser(organisation, 'admin'), {
    zoe: {mail: [email, 'alias@other.example'], givenName: ['Zoë'], sn: ['Müller']},
  });

  expect(await signInWithMfa(organisation, 'zoe', email)).toMatchObject({name: 'Zoë Müller', role: 'member'});
});

test('oidc-provider signs in a user whose address is only in userinfo', async () => {
  const {settings, stop} = await startOidcProvider(testServer.url);
  onTestFinished(stop);
  const {organisation, admin} = await createSsoOrganisation(settings, {mfaRequired: true});

  expect(await signInWithMfa(organisation, admin.email, admin.email)).toMatchObject({id: admin.id});
});
