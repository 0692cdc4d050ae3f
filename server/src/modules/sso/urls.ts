import {isLoopbackUrl, type Config} from '../../config.ts';
import {createFieldError} from '../../http/ApiError.ts';
import type {ServiceProvider, SsoFailureReason} from './schemas.ts';

export function getServiceProvider({PUBLIC_URL}: Config, domain: string): ServiceProvider {
  return {
    entityId: `${PUBLIC_URL}/auth/saml/${domain}/metadata`,
    acsUrl: `${PUBLIC_URL}/auth/saml/${domain}/acs`,
    redirectUri: `${PUBLIC_URL}/auth/oidc/callback`,
  };
}

export function createAppCallbackUrl(parameters: {authorizationCode: string} | {error: SsoFailureReason}): string {
  return `portico://auth/callback?${new URLSearchParams(parameters)}`;
}

/** HTTP is allowed only from a server on loopback to a provider on loopback. */
export function isSecureProviderUrl({PUBLIC_URL}: Config, value: string): boolean {
  if (!URL.canParse(value)) {
    return false;
  }
  const url = new URL(value);
  return (
    url.protocol === 'https:' || (url.protocol === 'http:' && isLoopbackUrl(url) && isLoopbackUrl(new URL(PUBLIC_URL)))
  );
}

export function assertSecureProviderUrl(config: Config, value: string, field: string): void {
  if (!isSecureProviderUrl(config, value)) {
    throw createFieldError(field, 'must be an HTTPS URL');
  }
}
