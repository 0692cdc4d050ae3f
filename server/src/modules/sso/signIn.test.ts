import {afterAll, describe, expect, onTestFinished, test} from 'vitest';
import {startOidcProvider} from '../../../dev/identityProviders/oidcProvider.ts';
import {startSamlProvider} from '../../../dev/identityProviders/samlProvider.ts';
import {createClient} from '../../../test/clients.ts';
import {
  createTestOrganisation,
  createTestUser,
  findAuditEntries,
  updateTestOrganisation,
} from '../../../test/factories.ts';
import {authoriseAtProvider, createSsoOrganisation, exchangeCode, startSsoSignIn} from '../../../test/sso.ts';
import {signInAtProvider} from '../../../test/ssoBrowser.ts';
import {startTestInstance, testClock, testServer} from '../../../test/testServer.ts';

const samlProvider = await startSamlProvider(testServer.url);
const oidcProvider = await startOidcProvider(testServer.url);
afterAll(() => [samlProvider, oidcProvider].forEach(provider => provider.stop()));

describe.each([
  ['SAML', samlProvider.settings],
  ['OpenID Connect', oidcProvider.settings],
])('%s', (_protocolName, settings) => {
  test('signs in a user who was added', async () => {
    const {organisation, admin} = await createSsoOrganisation(settings);

    const response = await exchangeCode(await authoriseAtProvider(organisation, admin.email));

    expect(response.body).toMatchObject({status: 'authenticated', user: {id: admin.id}});
  });

  test('is followed by MFA when the organisation requires it', async () => {
    const {organisation, admin} = await createSsoOrganisation(settings, {mfaRequired: true});

    const response = await exchangeCode(await authoriseAtProvider(organisation, admin.email));

    expect(response.body).toEqual({status: 'mfa_required', challengeId: expect.any(String), mfaMethod: 'email'});
  });

  test('matches an address in another letter case', async () => {
    const {organisation, admin} = await createSsoOrganisation(settings);

    const response = await exchangeCode(await authoriseAtProvider(organisation, admin.email.toUpperCase()));

    expect(response.body.user.id).toBe(admin.id);
  });

  test('creates a member at first sign-in when the setting is on', async () => {
    const {organisation} = await createSsoOrganisation({...settings, createsMembers: true});

    const response = await exchangeCode(await authoriseAtProvider(organisation, `ada.king@${organisation.domain}`));

    expect(response.body.user).toMatchObject({name: 'Ada King', role: 'member', orgId: organisation.id});
  });

  test('finishes a sign-in that another instance started', async () => {
    const {organisation, admin} = await createSsoOrganisation(settings);
    const otherInstance = await startTestInstance({settings: {PUBLIC_URL: testServer.url}});
    onTestFinished(() => otherInstance.stop());
    const otherClient = createClient(undefined, otherInstance.url);

    const response = await exchangeCode(await authoriseAtProvider(organisation, admin.email, otherClient), otherClient);

    expect(response.body.status).toBe('authenticated');
  });
});

describe('a user whom the provider authenticates', () => {
  const {settings} = samlProvider;

  test('is refused unless they were added', async () => {
    const {organisation} = await createSsoOrganisation({...settings, createsMembers: undefined});

    expect((await authoriseAtProvider(organisation, `new@${organisation.domain}`)).error).toBe('unknown_user');
  });

  test("is not created with an address outside the organisation's domain", async () => {
    const {organisation} = await createSsoOrganisation({...settings, createsMembers: true});

    expect((await authoriseAtProvider(organisation, 'new@other.example')).error).toBe('unknown_user');
  });

  test('is refused when they belong to another organisation', async () => {
    const {organisation} = await createSsoOrganisation(settings);
    const otherUser = await createTestUser(await createTestOrganisation());

    expect((await authoriseAtProvider(organisation, otherUser.email)).error).toBe('unknown_user');
  });

  test('is refused when they are deactivated', async () => {
    const {organisation, admin} = await createSsoOrganisation({...settings, createsMembers: true});
    const member = await createTestUser(organisation);
    await admin.patch(`/admin/users/${member.id}`, {active: false}).expect(200);

    expect((await authoriseAtProvider(organisation, member.email)).error).toBe('unknown_user');
  });

  test('is refused outside the allow list', async () => {
    const {organisation, admin} = await createSsoOrganisation(settings);
    const {authorizationUrl} = await startSsoSignIn(organisation);
    await updateTestOrganisation(organisation, {ipAllowList: ['192.0.2.0/24']});

    expect(await signInAtProvider(authorizationUrl, admin.email)).toBe('portico://auth/callback?error=ip_not_allowed');
  });

  test('has a refusal audited with its reason', async () => {
    const {organisation} = await createSsoOrganisation(settings);

    await authoriseAtProvider(organisation, 'new@other.example');

    expect(await findAuditEntries(organisation.id, 'sign_in_failure')).toMatchObject([
      {details: {factor: 'sso', reason: 'unknown_user'}},
    ]);
  });
});

describe('an authorisation code', () => {
  async function createGrant() {
    const {organisation, admin} = await createSsoOrganisation(samlProvider.settings);
    return {organisation, admin, grant: await authoriseAtProvider(organisation, admin.email)};
  }

  test('works once among simultaneous requests', async () => {
    const {grant} = await createGrant();

    const responses = await Promise.all([exchangeCode(grant), exchangeCode(grant)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 401]);
  });

  test('is refused with another PKCE verifier', async () => {
    const {grant} = await createGrant();

    expect((await exchangeCode({...grant, codeVerifier: 'v'.repeat(43)})).body.code).toBe('invalid_code');
  });

  test('expires after two minutes', async () => {
    const {grant} = await createGrant();
    testClock.advance(2 * 60_000);

    expect((await exchangeCode(grant)).body.code).toBe('invalid_code');
  });

  test('is refused once SSO is off', async () => {
    const {admin, grant} = await createGrant();
    await admin.put('/admin/sso', {ssoType: 'password'});

    expect((await exchangeCode(grant)).body.code).toBe('invalid_code');
  });

  test('is refused outside the allow list', async () => {
    const {organisation, grant} = await createGrant();
    await updateTestOrganisation(organisation, {ipAllowList: ['192.0.2.0/24']});

    expect((await exchangeCode(grant)).body.code).toBe('ip_not_allowed');
  });
});
