import type {ErrorCode} from './generated';

export type ApiErrorCode = ErrorCode | 'network_error' | 'timeout' | 'cancelled';

interface ApiErrorDetails {
  fieldErrors?: Record<string, string>;
  retryAfterMs?: number;
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly fieldErrors: Record<string, string>;
  readonly retryAfterMs?: number;

  constructor(code: ApiErrorCode, message: string, {fieldErrors = {}, retryAfterMs}: ApiErrorDetails = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fieldErrors = fieldErrors;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function hasFieldError(error: unknown, field: string): boolean {
  return error instanceof ApiError && field in error.fieldErrors;
}

export function isTransportError(error: unknown): boolean {
  return hasErrorCode(error, 'network_error', 'timeout');
}

/** The record was deleted, or the user may not read it. */
export function isRecordUnavailable(error: unknown): boolean {
  return hasErrorCode(error, 'forbidden', 'not_found');
}

/** After a refusal, cached data must not stand in for the response. */
export function isAccessRefusal(error: unknown): boolean {
  return isRecordUnavailable(error) || hasErrorCode(error, 'ip_not_allowed', 'device_revoked');
}
