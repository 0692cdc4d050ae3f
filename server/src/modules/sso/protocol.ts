/** Below the app's request timeout of 15 s. */
export const PROVIDER_TIMEOUT_MS = 10_000;

/** What the provider says about the user, before validation. */
export interface IdentityClaims {
  email: unknown;
  name: unknown;
}

/** SAML or OpenID Connect, bound to one provider and one request. */
export interface SsoProtocol {
  createAuthorizationUrl(): Promise<string>;
  /** Throws `SsoError` unless `parameters` hold the provider's valid response to this request. */
  verifyResponse(parameters: URLSearchParams): Promise<IdentityClaims>;
}
