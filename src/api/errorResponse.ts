import {ApiError} from './ApiError';
import {ERROR_MESSAGES} from './errorMessages';
import type {ErrorResponse} from './generated';

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body && String(body.code) in ERROR_MESSAGES;
}

/** A body that is not our error format comes from a proxy or a captive portal, so the server was not reached. */
export function parseErrorResponse(body: unknown, retryAfterMs?: number): ApiError {
  return isErrorResponse(body)
    ? new ApiError(body.code, body.message, {fieldErrors: body.fieldErrors, retryAfterMs})
    : new ApiError('network_error', 'response did not come from the server');
}
