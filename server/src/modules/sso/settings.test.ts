import {afterAll, describe, expect, test} from 'vitest';
import {startOidcProvider} from '../../../dev/identityProviders/oidcProvider.ts';
import {startProviderServer} from '../../../dev/identityProviders/providerServer.ts';
import {createSamlIssuer} from '../../../dev/identityProviders/samlMessages.ts';
import {TEST_PASSWORD} from '../../../dev/settings.ts';
import {runCli} from '../../../test/cli.ts';
import {anonymousClient} from '../../../test/clients.ts';
import {
  createDeviceDetails,
  createTestOrganisation,
  createTestUser,
  findAuditEntries,
} from '../../../test/factories.ts';
import {authoriseAtProvider, createSsoOrganisation} from '../../../test/sso.ts';
import {testServer} from '../../../test/testServer.ts';
import {MAX_JSON_SIZE_BYTES} from '../../limits.ts';
import {findSsoConfiguration} from './configuration.ts';
import {isSecureProviderUrl} from './urls.ts';

const PRIVATE_TEXT = 'internal-page-text';

const oidcProvider = await startOidcProvider(testServer.url);
const oidcSettings = oidcProvider.settings;
const webServer = await startProviderServer(0);
const metadataXml = (await createSamlIssuer(webServer.url)).getMetadata();
webServer.app.get('/large', (_request, response) => response.send(metadataXml + ' '.repeat(MAX_JSON_SIZE_BYTES)));
webServer.app.use((_request, response) => response.json({issuer: PRIVATE_TEXT}));
afterAll(() => [oidcProvider, webServer].forEach(server => server.stop()));

const createUser = async role => createTestUser(await createTestOrganisation(), role);

describe('PUT /admin/sso', () => {
  test('refuses a manager', async () => {
    expect((await (await createUser('manager')).put('/admin/sso', oidcSettings)).status).toBe(403);
  });

  test('audits the change', async () => {
    const {organisation, admin} = await createSsoOrganisation(oidcSettings);

    expect(await findAuditEntries(organisation.id, 'sso_change')).toMatchObject([
      {actorId: admin.id, details: {ssoType: 'oauth'}},
    ]);
  });

  test('ends no session', async () => {
    const {admin} = await createSsoOrganisation(oidcSettings);

    expect((await admin.get('/me')).body.organisation.ssoType).toBe('oauth');
  });

  test('stores the client secret encrypted', async () => {
    const {organisation} = await createSsoOrganisation(oidcSettings);

    const {provider} = await findSsoConfiguration(testServer.dependencies, organisation.id);

    expect(JSON.stringify(provider) + atob(provider.encryptedClientSecret)).not.toContain(oidcSettings.clientSecret);
  });

  test('keeps an omitted client secret', async () => {
    const {organisation, admin} = await createSsoOrganisation(oidcSettings);

    await admin.put('/admin/sso', {...oidcSettings, clientSecret: undefined, createsMembers: true}).expect(200);

    expect(await authoriseAtProvider(organisation, admin.email)).toHaveProperty('authorizationCode');
  });

  test('needs the client secret again for another issuer', async () => {
    const {admin} = await createSsoOrganisation(oidcSettings);

    const response = await admin.put('/admin/sso', {...oidcSettings, clientSecret: undefined, issuer: webServer.url});

    expect(response.body.fieldErrors).toHaveProperty('clientSecret');
  });

  test('keeps omitted SAML metadata', async () => {
    const {admin} = await createSsoOrganisation({ssoType: 'saml', metadataXml});

    const response = await admin.put('/admin/sso', {ssoType: 'saml', createsMembers: true});

    expect(response.body).toMatchObject({createsMembers: true, saml: {signOnUrl: `${webServer.url}/sso`}});
  });

  test('takes the discovery URL in place of the issuer', async () => {
    const issuer = `${oidcSettings.issuer}/.well-known/openid-configuration`;

    const response = await (await createUser('admin')).put('/admin/sso', {...oidcSettings, issuer});

    expect(response.body.oidc.issuer).toBe(oidcSettings.issuer);
  });

  test.each([
    ['text that is not XML', 'not XML'],
    ['a service provider', metadataXml.replaceAll('IDPSSODescriptor', 'SPSSODescriptor')],
    ['no signing certificate', metadataXml.replace('use="signing"', 'use="encryption"')],
    ['a malformed certificate', metadataXml.replace('X509Certificate>', 'X509Certificate>AAAA')],
    ['no HTTP-Redirect binding', metadataXml.replaceAll('HTTP-Redirect', 'HTTP-POST')],
    ['a sign-on URL that is not HTTPS', metadataXml.replaceAll('Location="http:', 'Location="ftp:')],
  ])('refuses metadata with %s', async (_title, invalidXml) => {
    const response = await (await createUser('admin')).put('/admin/sso', {ssoType: 'saml', metadataXml: invalidXml});

    expect(response.body.fieldErrors).toHaveProperty('metadataXml');
  });

  test('refuses fetched metadata over 1 MB', async () => {
    const response = await (
      await createUser('admin')
    ).put('/admin/sso', {ssoType: 'saml', metadataUrl: `${webServer.url}/large`});

    expect(response.body.fieldErrors).toHaveProperty('metadataUrl');
  });

  test.each([
    ['issuer', {...oidcSettings, issuer: webServer.url}],
    ['metadataUrl', {ssoType: 'saml', metadataUrl: webServer.url}],
  ])('does not repeat what a wrong %s returned', async (field, settings) => {
    const response = await (await createUser('admin')).put('/admin/sso', settings);

    expect(response.body.fieldErrors).toHaveProperty(field);
    expect(response.text).not.toContain(PRIVATE_TEXT);
  });
});

describe('GET /admin/sso', () => {
  test('refuses a manager', async () => {
    expect((await (await createUser('manager')).get('/admin/sso')).status).toBe(403);
  });

  test('returns the provider without its secret', async () => {
    const {admin} = await createSsoOrganisation(oidcSettings);

    expect((await admin.get('/admin/sso')).body.oidc).toEqual({issuer: oidcSettings.issuer, clientId: 'portico'});
  });
});

describe('disable-sso', () => {
  test('makes passwords work again', async () => {
    const {
      organisation: {domain},
      admin,
    } = await createSsoOrganisation(oidcSettings);

    await runCli('disable-sso', '--domain', domain);

    const credentials = {domain, email: admin.email, password: TEST_PASSWORD, device: createDeviceDetails()};
    expect((await anonymousClient.post('/auth/password', credentials)).body.status).toBe('authenticated');
  });

  test('is audited without an actor', async () => {
    const {organisation} = await createSsoOrganisation(oidcSettings);

    await runCli('disable-sso', '--domain', organisation.domain);

    expect((await findAuditEntries(organisation.id, 'sso_change')).at(-1)).toMatchObject({
      actorId: null,
      details: {ssoType: 'password'},
    });
  });
});

test.each([
  ['https://portico.example', 'https://login.example', true],
  ['https://portico.example', 'http://login.example', false],
  ['https://portico.example', 'http://localhost:3002', false],
  ['http://localhost:3000', 'http://localhost:3002', true],
  ['http://localhost:3000', 'http://login.example', false],
  ['http://localhost:3000', 'login.example', false],
])('with PUBLIC_URL %s, isSecureProviderUrl(%s) is %s', (PUBLIC_URL, providerUrl, expected) => {
  expect(isSecureProviderUrl({PUBLIC_URL}, providerUrl)).toBe(expected);
});

test.each(['admin', 'member'])('a change is published to another user with role %s', async role => {
  const organisation = await createTestOrganisation();
  const admin = await createTestUser(organisation, 'admin');
  const socket = await (await createTestUser(organisation, role)).connectSocket();

  await admin.put('/admin/sso', oidcSettings);

  await expect.poll(() => socket.getEvents('entity:change')).toContainEqual({entityType: 'user', entityId: admin.id});
});
