import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import {MAX_JSON_SIZE_BYTES} from '../limits.ts';
import {ApiError} from './ApiError.ts';

// Socket errors; SQLSTATE classes 08 (connection), 53 (resources) and 57 (operator intervention); 25006 (read-only,
// as after a failover) and 25P03 (idle-in-transaction timeout).
const UNAVAILABLE_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EHOSTUNREACH|ENETUNREACH|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|(08|53|57)\w{3}|25006|25P03)$/;
// pg reports these without a code.
const UNAVAILABLE_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const code = 'code' in error ? String(error.code) : '';
  return (
    UNAVAILABLE_ERROR_CODE.test(code) ||
    UNAVAILABLE_ERROR_MESSAGE.test(error.message) ||
    isDatabaseUnavailable(error.cause)
  );
}

/** Express and its body parsers mark errors in the request with a 4xx `status`. */
function isRequestError(error: unknown): error is Error & {status: number} {
  return error instanceof Error && 'status' in error && typeof error.status === 'number' && error.status < 500;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isRequestError(error)) {
    return error.status === 413
      ? new ApiError('payload_too_large', `request body exceeds the limit of ${MAX_JSON_SIZE_BYTES} bytes`)
      : new ApiError('validation_failed', `request is malformed: ${error.message}`);
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('service_unavailable', 'database is unavailable');
  }
  return new ApiError('internal_error', 'unexpected server error');
}

/** Converts `error` to what the client may see, and logs it when the server is at fault. */
export function reportError(logger: Logger, error: unknown): ApiError {
  const apiError = toApiError(error);
  if (apiError.status >= 500) {
    logger.error({error}, apiError.message);
  }
  return apiError;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const apiError = reportError(logger, error);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (apiError.retryAfterMs !== undefined) {
      response.set('Retry-After', String(Math.ceil(apiError.retryAfterMs / 1000)));
    }
    response.status(apiError.status).type('json').json(apiError.toResponse());
  };
}
