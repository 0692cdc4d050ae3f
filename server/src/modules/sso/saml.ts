import {
  generateServiceProviderMetadata,
  SAML,
  SamlStatusError,
  ValidateInResponseTo,
  type CacheProvider,
  type Profile,
} from '@node-saml/node-saml';
import type {Dependencies} from '../../context.ts';
import {samlAssertions, type SamlProvider, type SsoRequestRow} from '../../db/schema/sso.ts';
import {hashCode} from '../auth/secrets.ts';
import type {IdentityClaims, SsoProtocol} from './protocol.ts';
import type {ServiceProvider} from './schemas.ts';
import {SsoError} from './SsoError.ts';

const ACCEPTED_CLOCK_SKEW_MS = 2 * 60_000;

// The plain, LDAP and Microsoft names of each attribute.
const MICROSOFT_CLAIM_PREFIX = 'http://schemas.xmlsoap.org/ws/2005/05/identity/claims';
const ATTRIBUTE_NAMES = {
  email: ['email', 'mail', 'urn:oid:0.9.2342.19200300.100.1.3', `${MICROSOFT_CLAIM_PREFIX}/emailaddress`],
  fullName: [
    'displayName',
    'name',
    'urn:oid:2.16.840.1.113730.3.1.241',
    'http://schemas.microsoft.com/identity/claims/displayname',
  ],
  givenName: ['firstName', 'givenName', 'urn:oid:2.5.4.42', `${MICROSOFT_CLAIM_PREFIX}/givenname`],
  surname: ['lastName', 'sn', 'urn:oid:2.5.4.4', `${MICROSOFT_CLAIM_PREFIX}/surname`],
};

function readClaims(profile: Profile): IdentityClaims {
  const readAttribute = (names: string[]): unknown => names.flatMap(name => profile[name]).find(Boolean);
  const nameParts = [ATTRIBUTE_NAMES.givenName, ATTRIBUTE_NAMES.surname].map(readAttribute);
  return {
    email: readAttribute(ATTRIBUTE_NAMES.email) ?? profile.nameID,
    name: readAttribute(ATTRIBUTE_NAMES.fullName) ?? nameParts.filter(part => typeof part === 'string').join(' '),
  };
}

/** An XML ID must not start with a digit. */
function getAuthnRequestId(request: SsoRequestRow): string {
  return `_${request.id}`;
}

/** Knows one request ID, which binds `InResponseTo` to `RelayState`. The caller stores and consumes `request`. */
function createCacheProvider({db, config}: Dependencies, request: SsoRequestRow): CacheProvider {
  const getIssueInstant = async (key: string | null): Promise<string | null> =>
    key === getAuthnRequestId(request) ? request.createdAt.toISOString() : null;
  return {
    saveAsync: async (_key, value) => ({value, createdAt: request.createdAt.getTime()}),
    getAsync: getIssueInstant,
    removeAsync: getIssueInstant,
    consumeAsync: getIssueInstant,
    async saveIfAbsentAsync(key, _value, expiresAtMs) {
      const {rowCount} = await db
        .insert(samlAssertions)
        .values({keyHash: hashCode(config, `${request.orgId}:${key}`), expiresAt: new Date(expiresAtMs)})
        .onConflictDoNothing();
      return rowCount === 1;
    },
  };
}

export function createServiceProviderMetadata({entityId, acsUrl}: ServiceProvider): string {
  return generateServiceProviderMetadata({issuer: entityId, callbackUrl: acsUrl, wantAssertionsSigned: true});
}

export function createSamlProtocol(
  dependencies: Dependencies,
  provider: SamlProvider,
  serviceProvider: ServiceProvider,
  request: SsoRequestRow,
): SsoProtocol {
  const saml = new SAML({
    issuer: serviceProvider.entityId,
    callbackUrl: serviceProvider.acsUrl,
    entryPoint: provider.signOnUrl,
    idpIssuer: provider.entityId,
    idpCert: provider.certificates,
    // With both off, node-saml requires a signature on either the response or the assertion.
    wantAuthnResponseSigned: false,
    wantAssertionsSigned: false,
    // The provider chooses how the user authenticates and which NameID format it sends.
    disableRequestedAuthnContext: true,
    identifierFormat: null,
    // A provider session left in the browser must not sign in whoever holds the device next.
    forceAuthn: true,
    signatureAlgorithm: 'sha256',
    acceptedClockSkewMs: ACCEPTED_CLOCK_SKEW_MS,
    validateInResponseTo: ValidateInResponseTo.always,
    rejectReplayedAssertions: true,
    generateUniqueId: () => getAuthnRequestId(request),
    cacheProvider: createCacheProvider(dependencies, request),
  });
  return {
    createAuthorizationUrl: () => saml.getAuthorizeUrlAsync(request.id, {}),
    async verifyResponse(parameters) {
      const {profile} = await saml
        .validatePostResponseAsync({SAMLResponse: parameters.get('SAMLResponse') ?? ''})
        .catch(error => {
          throw new SsoError(error instanceof SamlStatusError ? 'provider_refused' : 'invalid_response', error);
        });
      if (!profile) {
        throw new SsoError('provider_refused');
      }
      return readClaims(profile);
    },
  };
}
