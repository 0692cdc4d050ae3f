import {ApiError, type ApiErrorCode} from './ApiError';

export type ErrorMessages = Partial<Record<ApiErrorCode, string>>;

export const ERROR_MESSAGES: Record<ApiErrorCode, string> = {
  validation_failed: 'Some details were not accepted. Check them and try again.',
  unauthenticated: 'Your session has ended. Sign in again.',
  invalid_credentials: 'The e-mail address or password is not right.',
  invalid_code: 'That code is not right. Check it and try again.',
  challenge_expired: 'This sign-in took too long or had too many wrong codes.',
  forbidden: 'You do not have permission to do that.',
  device_revoked: 'Access on this device was revoked, and its data was removed.',
  ip_not_allowed: 'Your network is not allowed by your organisation',
  not_found: 'This item is no longer available.',
  conflict: 'Someone else has just changed this. Check it and try again.',
  name_taken: 'That name is already in use here.',
  folder_not_empty: 'Only an empty folder can be deleted.',
  version_conflict: 'Someone has uploaded a newer version of this document.',
  already_decided: 'This order has already been decided.',
  last_admin: 'Your organisation needs at least one active administrator.',
  allow_list_excludes_caller: 'This list would lock you out.',
  untrusted_proxy:
    'The server is behind a proxy that it does not trust yet. Ask whoever runs it to add the proxy first.',
  file_too_large: 'Files can be at most 100 MB.',
  payload_too_large: 'That is too much to send at once.',
  executable_refused: 'Programs and scripts cannot be uploaded.',
  range_not_satisfiable: 'The file could not be downloaded. Try again.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  internal_error: 'Something went wrong. Try again.',
  service_unavailable: 'Portico is unavailable at the moment. Try again shortly.',
  network_error: 'Portico cannot be reached. Check your connection and try again.',
  timeout: 'The server took too long to answer. Try again.',
  cancelled: 'Cancelled.',
};

/** Words `error` for the user. `overrides` gives the wording that fits one screen better. */
export function getErrorMessage(error: unknown, overrides: ErrorMessages = {}): string {
  const code = error instanceof ApiError ? error.code : 'internal_error';
  return overrides[code] ?? ERROR_MESSAGES[code];
}
