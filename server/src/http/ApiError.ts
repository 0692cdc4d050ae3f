import {z} from 'zod';

const STATUS_BY_CODE = {
  validation_failed: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  invalid_code: 401,
  challenge_expired: 401,
  forbidden: 403,
  device_revoked: 403,
  ip_not_allowed: 403,
  not_found: 404,
  conflict: 409,
  name_taken: 409,
  folder_not_empty: 409,
  version_conflict: 409,
  already_decided: 409,
  last_admin: 409,
  allow_list_excludes_caller: 409,
  untrusted_proxy: 409,
  file_too_large: 413,
  payload_too_large: 413,
  executable_refused: 415,
  range_not_satisfiable: 416,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_CODE;

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_CODE) as ErrorCode[]).meta({id: 'ErrorCode'}),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .meta({id: 'ErrorResponse'});

export type ErrorResponse = z.output<typeof errorResponseSchema>;

interface ApiErrorOptions {
  fieldErrors?: Record<string, string>;
  retryAfterMs?: number;
  cause?: unknown;
}

export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly fieldErrors?: Record<string, string>;
  readonly retryAfterMs?: number;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, {cause: options.cause});
    this.name = 'ApiError';
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.fieldErrors = options.fieldErrors;
    this.retryAfterMs = options.retryAfterMs;
  }

  toResponse(): ErrorResponse {
    return {code: this.code, message: this.message, fieldErrors: this.fieldErrors};
  }
}

export function createFieldErrors(entries: [field: string, message: string][]): ApiError {
  const message = entries.map(entry => entry.join(': ')).join('; ');
  return new ApiError('validation_failed', message, {fieldErrors: Object.fromEntries(entries)});
}

export function createFieldError(field: string, message: string): ApiError {
  return createFieldErrors([[field, message]]);
}

export function createNotFoundError(entityType: string, id: string): ApiError {
  return new ApiError('not_found', `${entityType} ${id} was not found`);
}
