import {and, eq, isNull} from 'drizzle-orm';
import {TOTP} from 'otpauth';
import type {RequestContext} from '../../context.ts';
import {authenticators, mfaChallenges} from '../../db/schema/auth.ts';
import {runTransaction} from '../../db/transaction.ts';
import {ApiError} from '../../http/ApiError.ts';
import {encryptSecret} from '../../keys.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {consumeAuthenticatorCode, consumeTotpCode} from '../auth/authenticator.ts';
import {resetMfa} from '../auth/resetMfa.ts';
import {generateCode, hashCode, UNAMBIGUOUS_CHARACTERS} from '../auth/secrets.ts';
import {verifyWithThrottle} from '../auth/throttle.ts';
import type {AuthenticatorKey, RecoveryCodeSet} from './schemas.ts';

const RECOVERY_CODE_COUNT = 10;

async function issueRecoveryCodes({db, config, user}: RequestContext): Promise<RecoveryCodeSet> {
  const codes = Array.from({length: RECOVERY_CODE_COUNT}, () => generateCode(UNAMBIGUOUS_CHARACTERS, 10));
  await db
    .update(authenticators)
    .set({recoveryCodeHashes: codes.map(code => hashCode(config, code))})
    .where(eq(authenticators.userId, user.id));
  return {recoveryCodes: codes.map(code => `${code.slice(0, 5)}-${code.slice(5)}`)};
}

async function assertAuthenticatorCode(context: RequestContext, mfaCode: string): Promise<void> {
  const userId = context.user.id;
  const isValid = await verifyWithThrottle(context, 'mfa_code', userId, () =>
    consumeAuthenticatorCode(context, userId, mfaCode),
  );
  if (!isValid) {
    throw new ApiError('invalid_code', 'mfaCode is incorrect or was already used');
  }
}

/** Replaces an unconfirmed key, but never a confirmed one. */
export async function createAuthenticatorKey({db, config, user}: RequestContext): Promise<AuthenticatorKey> {
  const totp = new TOTP({issuer: 'Portico', label: user.email});
  const encryptedSecret = encryptSecret(config.ENCRYPTION_KEY, user.id, totp.secret.base32);
  const {rowCount} = await db
    .insert(authenticators)
    .values({userId: user.id, encryptedSecret})
    .onConflictDoUpdate({
      target: authenticators.userId,
      set: {encryptedSecret},
      setWhere: isNull(authenticators.confirmedAt),
    });
  if (rowCount === 0) {
    throw new ApiError('conflict', `user ${user.id} already has a confirmed authenticator`);
  }
  return {secret: totp.secret.base32, otpauthUrl: totp.toString()};
}

export function confirmAuthenticator(context: RequestContext, mfaCode: string): Promise<RecoveryCodeSet> {
  return runTransaction(context, async transaction => {
    const {db, clock, user} = transaction;
    const isUnconfirmedKey = and(eq(authenticators.userId, user.id), isNull(authenticators.confirmedAt));
    const [authenticator] = await db.select().from(authenticators).where(isUnconfirmedKey).for('update');
    if (!authenticator) {
      throw new ApiError('conflict', `user ${user.id} has no unconfirmed authenticator`);
    }
    if (!(await consumeTotpCode(transaction, authenticator, mfaCode))) {
      throw new ApiError('invalid_code', 'mfaCode is incorrect');
    }
    await db.update(authenticators).set({confirmedAt: clock.now()}).where(isUnconfirmedKey);
    // A code that was e-mailed earlier must no longer complete a sign-in.
    await db.delete(mfaChallenges).where(eq(mfaChallenges.userId, user.id));
    await recordAuditEntry(transaction, {action: 'mfa_enrolment', targetType: 'user', targetId: user.id});
    return issueRecoveryCodes(transaction);
  });
}

export async function replaceRecoveryCodes(context: RequestContext, mfaCode: string): Promise<RecoveryCodeSet> {
  await assertAuthenticatorCode(context, mfaCode);
  return runTransaction(context, async transaction => {
    await recordAuditEntry(transaction, {
      action: 'mfa_enrolment',
      targetType: 'user',
      targetId: context.user.id,
      details: {factor: 'recovery_codes'},
    });
    return issueRecoveryCodes(transaction);
  });
}

export async function removeAuthenticator(context: RequestContext, mfaCode: string): Promise<void> {
  await assertAuthenticatorCode(context, mfaCode);
  await runTransaction(context, async transaction => {
    await resetMfa(transaction, context.user.id);
    await recordAuditEntry(transaction, {action: 'mfa_reset', targetType: 'user', targetId: context.user.id});
  });
}
