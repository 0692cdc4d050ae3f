import {startSignIn, type SsoExchange} from '../../api/generated';
import type {NativeServices} from '../../types/nativeServices';

const REDIRECT_URL = 'portico://auth/callback';

/** The server refused the provider's response. */
export class SsoError extends Error {
  /** An `SsoFailureReason`, or one that a later server has added. */
  readonly reason: string;

  constructor(reason: string) {
    super(`SSO sign-in failed with reason "${reason}"`);
    this.name = 'SsoError';
    this.reason = reason;
  }
}

function encodeBase64Url(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes))
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/=/g, '');
}

/** Signs the user in at the provider of `domain`. Resolves with null when they close the browser. */
export async function requestAuthorizationCode(
  {authBrowser, cryptography}: NativeServices,
  domain: string,
): Promise<Omit<SsoExchange, 'device'> | null> {
  const codeVerifier = encodeBase64Url(cryptography.generateRandomBytes(32));
  const codeChallenge = encodeBase64Url(await cryptography.computeSha256(codeVerifier));
  const {authorizationUrl} = await startSignIn({domain, codeChallenge});
  if (!authorizationUrl) {
    throw new SsoError('sso_disabled');
  }
  const callbackUrl = await authBrowser.openAuthSession(authorizationUrl, REDIRECT_URL);
  if (!callbackUrl) {
    return null;
  }
  // A browser carries the fragment of the provider's page through redirects.
  const parameters = new URLSearchParams(callbackUrl.split(/[?#]/)[1]);
  const authorizationCode = parameters.get('authorizationCode');
  if (!authorizationCode) {
    throw new SsoError(parameters.get('error') ?? 'invalid_response');
  }
  return {authorizationCode, codeVerifier};
}
