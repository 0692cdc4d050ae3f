import {and, eq, gt, lt, sql} from 'drizzle-orm';
import type {PublicContext} from '../../context.ts';
import {getFirstRow} from '../../db/queries.ts';
import {organisations, users, type UserRow} from '../../db/schema/accounts.ts';
import {mfaChallenges} from '../../db/schema/auth.ts';
import {ApiError} from '../../http/ApiError.ts';
import {recordSignInFailure} from './accounts.ts';
import {assertIpAllowed} from './allowList.ts';
import {consumeAuthenticatorCode} from './authenticator.ts';
import type {AuthenticatedResult, DeviceDetails, MfaRequiredResult, MfaVerification} from './schemas.ts';
import {DIGITS, generateCode, hashCode} from './secrets.ts';
import {createSession} from './sessions.ts';
import {verifyWithThrottle} from './throttle.ts';

const CHALLENGE_LIFETIME_MS = 5 * 60_000;
const MAX_ATTEMPT_COUNT = 5;

function createExpiredError(challengeId: string): ApiError {
  return new ApiError(
    'challenge_expired',
    `challenge ${challengeId} has expired, was used or had ${MAX_ATTEMPT_COUNT} wrong codes`,
  );
}

/** Resolves with the hash of the code. */
async function sendMfaCode({config, mailer}: PublicContext, email: string): Promise<string> {
  const mfaCode = generateCode(DIGITS, 6);
  await mailer.sendMail({
    to: email,
    subject: 'Your Portico sign-in code',
    text: `Enter this code in Portico to finish signing in:\n\n${mfaCode}\n\nIt works for five minutes. If you are not signing in, tell your administrator.\n`,
  });
  return hashCode(config, mfaCode);
}

export async function createMfaChallenge(
  context: PublicContext,
  user: UserRow,
  device: DeviceDetails,
  method: MfaRequiredResult['mfaMethod'],
): Promise<MfaRequiredResult> {
  const codeHash = method === 'email' ? await sendMfaCode(context, user.email) : null;
  const expiresAt = new Date(context.clock.now().getTime() + CHALLENGE_LIFETIME_MS);
  const challenge = getFirstRow(
    await context.db.insert(mfaChallenges).values({userId: user.id, method, codeHash, device, expiresAt}).returning(),
  );
  return {status: 'mfa_required', challengeId: challenge.id, mfaMethod: method};
}

export async function verifyMfaCode(
  context: PublicContext,
  {challengeId, mfaCode}: MfaVerification,
): Promise<AuthenticatedResult> {
  const {db, clock, config} = context;
  const isThisChallenge = eq(mfaChallenges.id, challengeId);
  const [account] = await db
    .select({user: users, organisation: organisations})
    .from(mfaChallenges)
    .innerJoin(users, and(eq(users.id, mfaChallenges.userId), eq(users.active, true)))
    .innerJoin(organisations, eq(organisations.id, users.orgId))
    .where(and(isThisChallenge, gt(mfaChallenges.expiresAt, clock.now())));
  if (!account) {
    throw createExpiredError(challengeId);
  }
  assertIpAllowed(account.organisation, context.ip);

  const [challenge] = await db
    .update(mfaChallenges)
    .set({attemptCount: sql`${mfaChallenges.attemptCount} + 1`})
    .where(and(isThisChallenge, lt(mfaChallenges.attemptCount, MAX_ATTEMPT_COUNT)))
    .returning();
  if (!challenge) {
    throw createExpiredError(challengeId);
  }

  const isValid = await verifyWithThrottle(context, 'mfa_code', challenge.userId, async () =>
    challenge.method === 'totp'
      ? consumeAuthenticatorCode(context, challenge.userId, mfaCode)
      : hashCode(config, mfaCode) === challenge.codeHash,
  );
  if (!isValid) {
    await recordSignInFailure(context, account.organisation.id, challenge.userId, {factor: 'mfa'});
    throw challenge.attemptCount < MAX_ATTEMPT_COUNT
      ? new ApiError('invalid_code', 'mfaCode is incorrect')
      : createExpiredError(challengeId);
  }

  // Of two requests with the correct code, only the one that deletes the challenge signs in.
  const {rowCount} = await db.delete(mfaChallenges).where(isThisChallenge);
  if (rowCount === 0) {
    throw createExpiredError(challengeId);
  }
  return createSession(context, challenge.userId, challenge.device);
}
