/** A native module's rejection carries a `code`, but is not always an `Error`. */
export function getErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}
