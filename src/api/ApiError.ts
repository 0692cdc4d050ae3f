import {ErrorCode, type ErrorResponse} from './generated';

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

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body && String(body.code) in ErrorCode;
}

/** A body that is not our error format comes from a proxy or a captive portal, so the server was not reached. */
export function parseErrorResponse(body: unknown, retryAfterMs?: number): ApiError {
  return isErrorResponse(body)
    ? new ApiError(body.code, body.message, {fieldErrors: body.fieldErrors, retryAfterMs})
    : new ApiError('network_error', 'response did not come from the server');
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
