import {ERROR_MESSAGES, getErrorMessage} from '../../api/errorMessages';
import type {SsoFailureReason} from '../../api/generated';
import {SsoError} from '../../services/session/sso';

const REASON_MESSAGES: Record<string, string | undefined> & Record<SsoFailureReason, string> = {
  request_expired: 'This sign-in took too long or was already used. Try again.',
  invalid_response:
    "The answer from your company's sign-in page could not be verified. Try again, and tell your administrator if it keeps happening.",
  provider_refused: "Your company's sign-in page did not let you in. Ask your administrator for access to Portico.",
  provider_unavailable: 'Signing in is not possible at the moment. Try again shortly.',
  missing_email: 'Your company account did not provide a verified e-mail address. Tell your administrator.',
  unknown_user: 'This account has no access to Portico. Ask your administrator to add you.',
  ip_not_allowed: ERROR_MESSAGES.ip_not_allowed,
  sso_disabled: 'Your organisation now signs in with passwords. Go back and continue from there.',
};

export function getSsoErrorMessage(error: unknown): string {
  if (error instanceof SsoError) {
    return REASON_MESSAGES[error.reason] ?? REASON_MESSAGES.invalid_response;
  }
  return getErrorMessage(error, {
    invalid_code: REASON_MESSAGES.request_expired,
    service_unavailable: REASON_MESSAGES.provider_unavailable,
  });
}
