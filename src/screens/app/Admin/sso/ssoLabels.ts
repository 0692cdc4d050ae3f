import type {SsoType} from '../../../../api/generated';

export const SSO_STATUS_LABELS: Record<SsoType, string> = {
  password: 'Off: people use a password',
  saml: 'On, through SAML',
  oauth: 'On, through OpenID Connect',
};
