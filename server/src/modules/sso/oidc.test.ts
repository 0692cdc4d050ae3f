import express from 'express';
import {exportJWK, generateKeyPair, SignJWT, UnsecuredJWT} from 'jose';
import {expect, onTestFinished, test} from 'vitest';
import {startProviderServer} from '../../../dev/identityProviders/providerServer.ts';
import {anonymousClient} from '../../../test/clients.ts';
import {createSsoOrganisation, getUrlParameters, startSsoSignIn} from '../../../test/sso.ts';

const INVALID = {error: 'invalid_response'};

const providerKeys = await generateKeyPair('RS256');

/** Its token endpoint returns the authorisation code as the ID token, so a test chooses that token. */
async function startStubProvider() {
  const {app, url, stop} = await startProviderServer(0);
  onTestFinished(stop);
  app.get('/.well-known/openid-configuration', (_request, response) =>
    response.json({
      issuer: url,
      authorization_endpoint: `${url}/auth`,
      token_endpoint: `${url}/token`,
      jwks_uri: `${url}/jwks`,
    }),
  );
  app.get('/jwks', async (_request, response) => response.json({keys: [await exportJWK(providerKeys.publicKey)]}));
  app.post('/token', express.urlencoded(), ({body}, response) =>
    response.json({token_type: 'Bearer', access_token: 'unused', id_token: body.code}),
  );
  return {issuer: url, stopProvider: stop};
}

async function startRequest() {
  const {issuer, stopProvider} = await startStubProvider();
  const {organisation, admin} = await createSsoOrganisation({
    ssoType: 'oauth',
    issuer,
    clientId: 'portico',
    clientSecret: 'secret',
  });
  const {state, nonce, prompt} = getUrlParameters((await startSsoSignIn(organisation)).authorizationUrl);
  const issuedAt = Math.floor(Date.now() / 1000);
  return {
    prompt,
    stopProvider,
    claims: {iss: issuer, aud: 'portico', sub: '1', iat: issuedAt, exp: issuedAt + 300, nonce, email: admin.email},
    async sendCallback(parameters) {
      const response = await anonymousClient.get('/auth/oidc/callback', {state, ...parameters}).expect(303);
      return getUrlParameters(response.headers.location);
    },
  };
}

function signIdToken(claims, {privateKey} = providerKeys) {
  return new SignJWT(claims).setProtectedHeader({alg: 'RS256'}).sign(privateKey);
}

test('the request asks for a fresh authentication', async () => {
  expect((await startRequest()).prompt).toBe('login');
});

test('accepts the e-mail address in a signed ID token', async () => {
  const {claims, sendCallback} = await startRequest();

  expect(await sendCallback({code: await signIdToken(claims)})).toEqual({authorizationCode: expect.any(String)});
});

test('refuses an unsigned ID token', async () => {
  const {claims, sendCallback} = await startRequest();

  expect(await sendCallback({code: new UnsecuredJWT(claims).encode()})).toEqual(INVALID);
});

test("refuses an ID token that the provider's key did not sign", async () => {
  const {claims, sendCallback} = await startRequest();

  expect(await sendCallback({code: await signIdToken(claims, await generateKeyPair('RS256'))})).toEqual(INVALID);
});

test.each([
  ['that has expired', {exp: 1}],
  ['for another client', {aud: 'other'}],
  ['for another request', {nonce: 'other'}],
  ['from another issuer', {iss: 'other'}],
])('refuses an ID token %s', async (_title, overrides) => {
  const {claims, sendCallback} = await startRequest();

  expect(await sendCallback({code: await signIdToken({...claims, ...overrides})})).toEqual(INVALID);
});

test.each([false, 'false'])('refuses an address whose email_verified is %j', async emailVerified => {
  const {claims, sendCallback} = await startRequest();

  const result = await sendCallback({code: await signIdToken({...claims, email_verified: emailVerified})});

  expect(result).toEqual({error: 'missing_email'});
});

test('refuses a response that was already used', async () => {
  const {claims, sendCallback} = await startRequest();
  const code = await signIdToken(claims);
  await sendCallback({code});

  expect(await sendCallback({code})).toEqual({error: 'request_expired'});
});

test('refuses a malformed state', async () => {
  const {sendCallback} = await startRequest();

  expect(await sendCallback({state: '\0'})).toEqual({error: 'request_expired'});
});

test('reports a refusal by the provider without its text', async () => {
  const {sendCallback} = await startRequest();

  const result = await sendCallback({error: 'access_denied', error_description: 'Not assigned'});

  expect(result).toEqual({error: 'provider_refused'});
});

test('reports a provider that has stopped', async () => {
  const {sendCallback, stopProvider} = await startRequest();
  stopProvider();

  expect(await sendCallback({code: 'code'})).toEqual({error: 'provider_unavailable'});
});
