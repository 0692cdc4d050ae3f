import {inflateRawSync} from 'node:zlib';
import {expect, test} from 'vitest';
import {createSamlIssuer, createSamlResponse, parseAuthnRequest} from '../../../dev/identityProviders/samlMessages.ts';
import {anonymousClient} from '../../../test/clients.ts';
import {createSsoOrganisation, getUrlParameters, startSsoSignIn} from '../../../test/sso.ts';
import {testClock, testServer} from '../../../test/testServer.ts';

// These tests build the responses themselves, so nothing requests this URL.
const PROVIDER_URL = `${testServer.url}/provider`;
const ACCEPTED = {authorizationCode: expect.any(String)};
const INVALID = {error: 'invalid_response'};

const [issuer, secondIssuer, thirdIssuer] = await Promise.all([1, 2, 3].map(() => createSamlIssuer(PROVIDER_URL)));

function createAccount(metadataXml = issuer.getMetadata()) {
  return createSsoOrganisation({ssoType: 'saml', metadataXml});
}

async function startRequest({organisation, admin}) {
  const {SAMLRequest, RelayState} = getUrlParameters((await startSsoSignIn(organisation)).authorizationUrl);
  return {...parseAuthnRequest(SAMLRequest), SAMLRequest, RelayState, email: admin.email};
}

async function postResponse({acsUrl, RelayState}, SAMLResponse) {
  const form = new URLSearchParams({SAMLResponse, RelayState}).toString();
  const response = await anonymousClient.post(new URL(acsUrl).pathname, form).expect(303);
  return getUrlParameters(response.headers.location);
}

function replaceInResponse(samlResponse, pattern, replacement) {
  return btoa(atob(samlResponse).replaceAll(pattern, replacement));
}

async function createRequestXml() {
  const {SAMLRequest} = await startRequest(await createAccount());
  return inflateRawSync(Buffer.from(SAMLRequest, 'base64')).toString();
}

test('the request names no authentication context', async () => {
  expect(await createRequestXml()).not.toContain('AuthnContext');
});

test('the request asks for a fresh authentication', async () => {
  expect(await createRequestXml()).toContain('ForceAuthn="true"');
});

test.each(['response', 'assertion', 'both'])('accepts a signature on: %s', async signedElement => {
  const request = await startRequest(await createAccount());

  const samlResponse = await createSamlResponse(issuer, request, request.email, {signedElement});

  expect(await postResponse(request, samlResponse)).toEqual(ACCEPTED);
});

test('refuses an unsigned response', async () => {
  const request = await startRequest(await createAccount());
  const samlResponse = await createSamlResponse(issuer, request, request.email);

  const unsignedResponse = replaceInResponse(samlResponse, /<ds:Signature.*<\/ds:Signature>/gs, '');

  expect(await postResponse(request, unsignedResponse)).toEqual(INVALID);
});

test.each(['response', 'assertion'])('refuses a signed %s that was altered', async signedElement => {
  const request = await startRequest(await createAccount());
  const samlResponse = await createSamlResponse(issuer, request, 'other@acme.example', {signedElement});

  const alteredResponse = replaceInResponse(samlResponse, 'other@acme.example', request.email);

  expect(await postResponse(request, alteredResponse)).toEqual(INVALID);
});

test('refuses a response that was already used', async () => {
  const request = await startRequest(await createAccount());
  const samlResponse = await createSamlResponse(issuer, request, request.email);
  await postResponse(request, samlResponse);

  expect(await postResponse(request, samlResponse)).toEqual({error: 'request_expired'});
});

test('refuses the response to another request', async () => {
  const account = await createAccount();
  const samlResponse = await createSamlResponse(issuer, await startRequest(account), account.admin.email);

  expect(await postResponse(await startRequest(account), samlResponse)).toEqual(INVALID);
});

test('refuses a response whose audience is another organisation', async () => {
  const request = await startRequest(await createAccount());
  const {entityId} = await startRequest(await createAccount());

  const samlResponse = await createSamlResponse(issuer, {...request, entityId}, request.email);

  expect(await postResponse(request, samlResponse)).toEqual(INVALID);
});

test('refuses a response 15 minutes after its request', async () => {
  const request = await startRequest(await createAccount());
  testClock.advance(15 * 60_000);

  const samlResponse = await createSamlResponse(issuer, request, request.email);

  expect(await postResponse(request, samlResponse)).toEqual({error: 'request_expired'});
});

test.each([
  ['accepts an assertion that is valid in 30 seconds', 30_000, ACCEPTED],
  ['refuses an assertion that is valid in 10 minutes', 600_000, INVALID],
  ['refuses an assertion that has expired', -600_000, INVALID],
])('%s', async (_title, offsetMs, expected) => {
  const request = await startRequest(await createAccount());
  const notBefore = new Date(Date.now() + offsetMs);

  const samlResponse = await createSamlResponse(issuer, request, request.email, {notBefore});

  expect(await postResponse(request, samlResponse)).toEqual(expected);
});

test.each([
  ['accepts the first', issuer, ACCEPTED],
  ['accepts the second', secondIssuer, ACCEPTED],
  ['refuses a third', thirdIssuer, INVALID],
])('metadata with two certificates %s', async (_title, signer, expected) => {
  const [secondKey] = /<KeyDescriptor.*<\/KeyDescriptor>/s.exec(secondIssuer.getMetadata());
  const request = await startRequest(
    await createAccount(issuer.getMetadata().replace('</KeyDescriptor>', `$&${secondKey}`)),
  );

  expect(await postResponse(request, await createSamlResponse(signer, request, request.email))).toEqual(expected);
});

test('refuses an assertion without an e-mail address', async () => {
  const request = await startRequest(await createAccount());

  const samlResponse = await createSamlResponse(issuer, request, 'employee-1042');

  expect(await postResponse(request, samlResponse)).toEqual({error: 'missing_email'});
});

test('reports a refusal by the provider', async () => {
  const request = await startRequest(await createAccount());
  const xml = `<Response xmlns="urn:oasis:names:tc:SAML:2.0:protocol" InResponseTo="${request.id}">
    <Status><StatusCode Value="urn:oasis:names:tc:SAML:2.0:status:Responder"/></Status></Response>`;

  expect(await postResponse(request, btoa(xml))).toEqual({error: 'provider_refused'});
});

test.each(['', '\0', btoa('not XML')])('refuses the malformed response %j', async samlResponse => {
  expect(await postResponse(await startRequest(await createAccount()), samlResponse)).toEqual(INVALID);
});

test("the service provider metadata names the organisation's ACS URL", async () => {
  const {domain} = (await createAccount()).organisation;

  const response = await anonymousClient.get(`/auth/saml/${domain}/metadata`);

  expect(response.text).toContain(`Location="${testServer.url}/auth/saml/${domain}/acs"`);
});
