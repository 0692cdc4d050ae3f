import {createHash} from 'node:crypto';
import {getTableName} from 'drizzle-orm';
import {RateLimiterPostgres} from 'rate-limiter-flexible';
import type {PublicContext} from '../../context.ts';
import {throttleCounters} from '../../db/schema/infrastructure.ts';
import {consumeRateLimit} from '../../http/rateLimit.ts';

const WINDOW_SECONDS = 15 * 60;

// `ip` and `sso_request` count per IP address. They are high because a whole office shares one.
const MAX_ATTEMPT_COUNTS = {password: 10, mfa_code: 10, reset_code: 10, reset_request: 5, ip: 500, sso_request: 2000};

export type ThrottleName = keyof typeof MAX_ATTEMPT_COUNTS;

function createLimiter({pool}: PublicContext, throttleName: ThrottleName): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(throttleCounters),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: throttleName,
    points: MAX_ATTEMPT_COUNTS[throttleName],
    duration: WINDOW_SECONDS,
  });
}

/** Keeps e-mail addresses out of the counters table, and keys within its length. */
function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('hex');
}

export function countAttempt(context: PublicContext, throttleName: ThrottleName, key: string): Promise<void> {
  return consumeRateLimit(createLimiter(context, throttleName), hashKey(key));
}

export async function clearAttempts(context: PublicContext, throttleName: ThrottleName, key: string): Promise<void> {
  await createLimiter(context, throttleName).delete(hashKey(key));
}

/**
 * Runs `verifySecret` unless `accountKey` or the caller's address has had too many failures.
 * The attempt is counted first, so that parallel guesses cannot exceed the limit. Call it outside any transaction.
 */
export async function verifyWithThrottle(
  context: PublicContext,
  throttleName: ThrottleName,
  accountKey: string,
  verifySecret: () => Promise<boolean>,
): Promise<boolean> {
  await countAttempt(context, throttleName, accountKey);
  await countAttempt(context, 'ip', context.ip);
  const isValid = await verifySecret();
  if (isValid) {
    await clearAttempts(context, throttleName, accountKey);
    await createLimiter(context, 'ip').reward(hashKey(context.ip));
  }
  return isValid;
}
