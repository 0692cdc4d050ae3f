import type {AuditAction} from '../actions.ts';
import type {NamedAuditEntry, PhraseFormatter} from './nouns.ts';

/** By `details.reason`, or else by `details.factor`. */
const FAILURE_CAUSES: Record<string, string> = {
  password: 'the password was not accepted',
  mfa: 'wrong verification code',
  request_expired: 'the single sign-on request had expired',
  invalid_response: "the identity provider's response was not valid",
  provider_refused: 'the identity provider refused',
  provider_unavailable: 'the identity provider could not be reached',
  missing_email: 'the identity provider sent no e-mail address',
  unknown_user: 'the address has no active account',
  ip_not_allowed: 'the network is not allowed',
};

const PROTOCOL_NAMES: Record<string, string> = {saml: 'SAML', oauth: 'OpenID Connect'};

function formatFailure({actorId, details}: NamedAuditEntry): string {
  const isUnknownAddress = details.factor === 'password' && !actorId;
  const cause = FAILURE_CAUSES[isUnknownAddress ? 'unknown_user' : String(details.reason ?? details.factor)];
  return cause ? `failed to sign in: ${cause}` : 'failed to sign in';
}

function formatSsoChange({details}: NamedAuditEntry): string {
  const protocolName = PROTOCOL_NAMES[String(details.ssoType)];
  const clause = details.createsMembers ? ', creating members at their first sign-in' : '';
  return protocolName ? `set up single sign-on with ${protocolName}${clause}` : 'turned off single sign-on';
}

export const SIGN_IN_PHRASES = {
  sign_in: () => 'signed in',
  sign_in_failure: (_target, entry) => formatFailure(entry),
  sign_out: () => 'signed out',
  password_change: () => 'set a new password',
  mfa_enrolment: (_target, {details}) =>
    details.factor === 'recovery_codes' ? 'replaced their recovery codes' : 'set up an authenticator',
  mfa_reset: (target, {actorId, targetId}) =>
    actorId === targetId ? 'removed their authenticator' : `reset the authenticator of ${target}`,
  sso_change: (_target, entry) => formatSsoChange(entry),
} satisfies Partial<Record<AuditAction, PhraseFormatter>>;
