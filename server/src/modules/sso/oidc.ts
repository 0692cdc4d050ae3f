import * as openid from 'openid-client';
import type {Config} from '../../config.ts';
import type {Dependencies} from '../../context.ts';
import type {OidcProvider, SsoRequestRow} from '../../db/schema/sso.ts';
import {ApiError, createFieldError} from '../../http/ApiError.ts';
import {decryptSecret, deriveKey} from '../../keys.ts';
import {PROVIDER_TIMEOUT_MS, type IdentityClaims, type SsoProtocol} from './protocol.ts';
import type {ServiceProvider} from './schemas.ts';
import {SsoError} from './SsoError.ts';
import {assertSecureProviderUrl, isSecureProviderUrl} from './urls.ts';

/** Prefers `client_secret_post`, because providers disagree on how `client_secret_basic` is encoded. */
function createClientAuthentication(clientSecret: string): openid.ClientAuth {
  return (server, ...requestParts) => {
    const isPostSupported = server.token_endpoint_auth_methods_supported?.includes('client_secret_post');
    const authenticateClient = isPostSupported
      ? openid.ClientSecretPost(clientSecret)
      : openid.ClientSecretBasic(clientSecret);
    return authenticateClient(server, ...requestParts);
  };
}

function discoverProvider(config: Config, orgId: string, provider: OidcProvider): Promise<openid.Configuration> {
  const issuerUrl = new URL(provider.issuer);
  const clientSecret = decryptSecret(config.ENCRYPTION_KEY, orgId, provider.encryptedClientSecret);
  return openid.discovery(issuerUrl, provider.clientId, undefined, createClientAuthentication(clientSecret), {
    timeout: PROVIDER_TIMEOUT_MS / 1000,
    // The first verifies the ID token's signature. An HTTP issuer can only have been saved on loopback.
    execute: [
      openid.enableNonRepudiationChecks,
      ...(issuerUrl.protocol === 'http:' ? [openid.allowInsecureRequests] : []),
    ],
  });
}

/** The error is the same for every cause, so that it reveals nothing about what `issuer` returned. */
export async function assertDiscoverable(config: Config, orgId: string, provider: OidcProvider): Promise<void> {
  assertSecureProviderUrl(config, provider.issuer, 'issuer');
  const client = await discoverProvider(config, orgId, provider).catch(() => undefined);
  if (!isSecureProviderUrl(config, client?.serverMetadata().authorization_endpoint ?? '')) {
    throw createFieldError('issuer', 'must serve an OpenID Connect discovery document that names it as the issuer');
  }
}

export function createOidcProtocol(
  {config}: Dependencies,
  provider: OidcProvider,
  {redirectUri}: ServiceProvider,
  request: SsoRequestRow,
): SsoProtocol {
  // Derived from the request, so that any instance can repeat them and the database holds neither.
  const codeVerifier = deriveKey(config.ENCRYPTION_KEY, `oidc-verifier:${request.id}`).toString('base64url');
  const nonce = deriveKey(config.ENCRYPTION_KEY, `oidc-nonce:${request.id}`).toString('base64url');

  async function fetchClaims(client: openid.Configuration, parameters: URLSearchParams): Promise<IdentityClaims> {
    const tokens = await openid.authorizationCodeGrant(client, new URL(`${redirectUri}?${parameters}`), {
      pkceCodeVerifier: codeVerifier,
      expectedState: request.id,
      expectedNonce: nonce,
    });
    // `expectedNonce` makes the ID token mandatory.
    const idToken = tokens.claims() as openid.IDToken;
    const claims = idToken.email ? idToken : await openid.fetchUserInfo(client, tokens.access_token, idToken.sub);
    // Some providers omit `email_verified`, and some send it as a string.
    return {email: String(claims.email_verified) === 'false' ? undefined : claims.email, name: claims.name};
  }

  return {
    async createAuthorizationUrl() {
      const client = await discoverProvider(config, request.orgId, provider).catch(error => {
        throw new ApiError('service_unavailable', 'OpenID Connect discovery failed', {cause: error});
      });
      return openid.buildAuthorizationUrl(client, {
        redirect_uri: redirectUri,
        scope: 'openid email profile',
        // A provider session left in the browser must not sign in whoever holds the device next.
        prompt: 'login',
        state: request.id,
        nonce,
        code_challenge: await openid.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      }).href;
    },
    async verifyResponse(parameters) {
      const client = await discoverProvider(config, request.orgId, provider).catch(error => {
        throw new SsoError('provider_unavailable', error);
      });
      return fetchClaims(client, parameters).catch(error => {
        const isRefusal = error instanceof openid.AuthorizationResponseError;
        throw new SsoError(isRefusal ? 'provider_refused' : 'invalid_response', error);
      });
    },
  };
}
