import {createHash, randomBytes} from 'node:crypto';
import {anonymousClient} from './clients.ts';
import {createDeviceDetails, createTestOrganisation, createTestUser} from './factories.ts';
import {signInAtProvider} from './ssoBrowser.ts';

/** An organisation without MFA whose administrator has saved `settings`. */
export async function createSsoOrganisation(settings, organisationOverrides) {
  const organisation = await createTestOrganisation({mfaRequired: false, ...organisationOverrides});
  const admin = await createTestUser(organisation, 'admin');
  await admin.put('/admin/sso', settings).expect(200);
  return {organisation, admin};
}

export async function startSsoSignIn({domain}, client = anonymousClient) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  const response = await client.post('/auth/start', {domain, codeChallenge}).expect(200);
  return {authorizationUrl: response.body.authorizationUrl, codeVerifier};
}

export function getUrlParameters(url) {
  return Object.fromEntries(new URL(url).searchParams);
}

/** Resolves with `codeVerifier`, and the `authorizationCode` or `error` that the app would receive. */
export async function authoriseAtProvider(organisation, email, client) {
  const {authorizationUrl, codeVerifier} = await startSsoSignIn(organisation, client);
  return {...getUrlParameters(await signInAtProvider(authorizationUrl, email)), codeVerifier};
}

export function exchangeCode({authorizationCode, codeVerifier}, client = anonymousClient) {
  return client.post('/auth/sso/exchange', {authorizationCode, codeVerifier, device: createDeviceDetails()});
}
