import {randomUUID} from 'node:crypto';
import {inflateRawSync} from 'node:zlib';
import samlify from 'samlify';
import {generate} from 'selfsigned';
import {deriveName} from './pages.ts';

const {Constants, Extractor, IdentityProvider, SamlLib, ServiceProvider} = samlify;

const ASSERTION_LIFETIME_MS = 5 * 60_000;
const NAME_ATTRIBUTE_TEMPLATE =
  '<saml:AttributeStatement><saml:Attribute Name="displayName"><saml:AttributeValue>{DisplayName}</saml:AttributeValue></saml:Attribute></saml:AttributeStatement>';

export type SamlIssuer = ReturnType<typeof IdentityProvider>;

export interface AuthnRequest {
  id: string;
  entityId: string;
  acsUrl: string;
}

interface ResponseOptions {
  signedElement?: 'response' | 'assertion' | 'both';
  notBefore?: Date;
}

/** Generates a new key pair on each call. */
export async function createSamlIssuer(url: string): Promise<SamlIssuer> {
  const keyPair = await generate([{name: 'commonName', value: 'Portico development'}], {
    keySize: 2048,
    algorithm: 'sha256',
  });
  const createEndpoint = (path: string) => [{Binding: Constants.namespace.binding.redirect, Location: url + path}];
  return IdentityProvider({
    entityID: `${url}/metadata`,
    privateKey: keyPair.private,
    signingCert: keyPair.cert,
    singleSignOnService: createEndpoint('/sso'),
    singleLogoutService: createEndpoint('/logout'),
  });
}

/** Reads the `SAMLRequest` parameter of the HTTP-Redirect binding. */
export function parseAuthnRequest(encodedRequest: string): AuthnRequest {
  const xml = inflateRawSync(Buffer.from(encodedRequest, 'base64')).toString();
  const {request, issuer} = Extractor.extract(xml, Extractor.loginRequestFields);
  return {id: String(request?.id), entityId: String(issuer), acsUrl: String(request?.assertionConsumerServiceUrl)};
}

/** Resolves with the `SAMLResponse` parameter of the HTTP-POST binding. */
export async function createSamlResponse(
  issuer: SamlIssuer,
  {id, entityId, acsUrl}: AuthnRequest,
  email: string,
  {signedElement = 'assertion', notBefore = new Date()}: ResponseOptions = {},
): Promise<string> {
  const serviceProvider = ServiceProvider({
    entityID: entityId,
    assertionConsumerService: [{Binding: Constants.namespace.binding.post, Location: acsUrl}],
    wantAssertionsSigned: signedElement !== 'response',
    wantMessageSigned: signedElement !== 'assertion',
  });
  const notOnOrAfter = new Date(notBefore.getTime() + ASSERTION_LIFETIME_MS).toISOString();
  const values = {
    ID: `_${randomUUID()}`,
    AssertionID: `_${randomUUID()}`,
    InResponseTo: id,
    Issuer: issuer.entityMeta.getEntityID(),
    IssueInstant: notBefore.toISOString(),
    Destination: acsUrl,
    SubjectRecipient: acsUrl,
    Audience: entityId,
    StatusCode: Constants.StatusCode.Success,
    ConditionsNotBefore: notBefore.toISOString(),
    ConditionsNotOnOrAfter: notOnOrAfter,
    SubjectConfirmationDataNotOnOrAfter: notOnOrAfter,
    NameIDFormat: Constants.namespace.format.emailAddress,
    NameID: email,
    DisplayName: deriveName(email),
    AuthnStatement: '',
  };
  const response = await issuer.createLoginResponse(
    serviceProvider,
    {extract: {}},
    'post',
    {},
    {
      customTagReplacement: template => ({
        id: values.ID,
        context: SamlLib.replaceTagsByValue(template.replace('{AttributeStatement}', NAME_ATTRIBUTE_TEMPLATE), values),
      }),
    },
  );
  return response.context;
}
