import {ApiError, hasErrorCode, isTransportError} from '../../api/ApiError';

/** A `pause` does not count against the entry, an `attempt` does, and a `refusal` fails it at once. */
export type FailureType = 'pause' | 'attempt' | 'refusal';

export async function classifyFailure(error: unknown, checkReachability: () => Promise<boolean>): Promise<FailureType> {
  if (isTransportError(error)) {
    return (await checkReachability()) ? 'attempt' : 'pause';
  }
  if (hasErrorCode(error, 'unauthenticated', 'rate_limited', 'service_unavailable', 'ip_not_allowed', 'cancelled')) {
    return 'pause';
  }
  return error instanceof ApiError && error.code !== 'internal_error' ? 'refusal' : 'attempt';
}
