import {RateLimiterRes, type RateLimiterAbstract} from 'rate-limiter-flexible';
import {ApiError} from './ApiError.ts';

/** Counts one attempt for `key`, or throws `rate_limited`. */
export async function consumeRateLimit(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) {
      const message = `limit of ${limiter.points} requests in ${limiter.duration} seconds exceeded`;
      throw new ApiError('rate_limited', message, {retryAfterMs: rejection.msBeforeNext});
    }
    throw rejection;
  }
}
