import {hasFieldError} from '../../../../api/ApiError';
import type {SsoChanges, SsoSettings, SsoType} from '../../../../api/generated';

export interface SsoFormValues {
  ssoType: SsoType;
  /** A URL or XML. */
  metadata: string;
  issuer: string;
  clientId: string;
  clientSecret: string;
  createsMembers: boolean;
}

/** The form field and the wording for each field that the server can refuse. */
const SERVER_FIELD_ERRORS = [
  {
    serverField: 'metadataUrl',
    name: 'metadata',
    message: 'No SAML metadata could be read from this address. Check that it starts with https://, or paste the XML.',
  },
  {
    serverField: 'metadataXml',
    name: 'metadata',
    message: "This is not a provider's SAML metadata. It needs a signing certificate and a secure sign-in address.",
  },
  {
    serverField: 'issuer',
    name: 'issuer',
    message: 'No OpenID Connect provider answered at this address. Check it, and that it starts with https://.',
  },
  {
    serverField: 'clientSecret',
    name: 'clientSecret',
    message: 'Enter the client secret for this issuer and client ID.',
  },
] as const;

export function findFieldError(error: unknown): {name: keyof SsoFormValues; message: string} | undefined {
  return SERVER_FIELD_ERRORS.find(({serverField}) => hasFieldError(error, serverField));
}

export function toFormValues({ssoType, createsMembers, oidc}: SsoSettings): SsoFormValues {
  return {
    ssoType,
    createsMembers,
    metadata: '',
    issuer: oidc?.issuer ?? '',
    clientId: oidc?.clientId ?? '',
    clientSecret: '',
  };
}

/** An empty `metadata` or `clientSecret` is omitted, so that the server keeps the saved one. */
export function toSsoChanges({
  ssoType,
  createsMembers,
  metadata,
  issuer,
  clientId,
  clientSecret,
}: SsoFormValues): SsoChanges {
  if (ssoType === 'saml') {
    const metadataField = metadata.includes('<') ? 'metadataXml' : 'metadataUrl';
    return {ssoType, createsMembers, [metadataField]: metadata.trim() || undefined};
  }
  if (ssoType === 'oauth') {
    return {ssoType, createsMembers, issuer, clientId, clientSecret: clientSecret.trim() || undefined};
  }
  return {ssoType};
}
