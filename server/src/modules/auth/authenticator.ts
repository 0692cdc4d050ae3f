import {and, arrayContains, eq, isNotNull, lt, sql} from 'drizzle-orm';
import {TOTP} from 'otpauth';
import type {Dependencies} from '../../context.ts';
import {authenticators} from '../../db/schema/auth.ts';
import {decryptSecret} from '../../keys.ts';
import {hashCode} from './secrets.ts';

const TOTP_CODE_PATTERN = /^\d{6}$/;

type AuthenticatorRow = typeof authenticators.$inferSelect;

export async function findConfirmedAuthenticator(
  {db}: Dependencies,
  userId: string,
): Promise<AuthenticatorRow | undefined> {
  const [authenticator] = await db
    .select()
    .from(authenticators)
    .where(and(eq(authenticators.userId, userId), isNotNull(authenticators.confirmedAt)));
  return authenticator;
}

/** Accepts the code of the current time step or an adjacent one, unless that step or a later one has been used. */
export async function consumeTotpCode(
  {db, clock, config}: Dependencies,
  {userId, encryptedSecret}: AuthenticatorRow,
  code: string,
): Promise<boolean> {
  const totp = new TOTP({secret: decryptSecret(config.ENCRYPTION_KEY, userId, encryptedSecret)});
  const timestamp = clock.now().getTime();
  const stepOffset = TOTP_CODE_PATTERN.test(code) ? totp.validate({token: code, timestamp, window: 1}) : null;
  if (stepOffset === null) {
    return false;
  }
  const step = totp.counter({timestamp}) + stepOffset;
  const {rowCount} = await db
    .update(authenticators)
    .set({lastUsedStep: step})
    .where(and(eq(authenticators.userId, userId), lt(authenticators.lastUsedStep, step)));
  return rowCount === 1;
}

async function consumeRecoveryCode({db, config}: Dependencies, userId: string, code: string): Promise<boolean> {
  const codeHash = hashCode(config, code);
  const {rowCount} = await db
    .update(authenticators)
    .set({recoveryCodeHashes: sql`array_remove(${authenticators.recoveryCodeHashes}, ${codeHash})`})
    .where(and(eq(authenticators.userId, userId), arrayContains(authenticators.recoveryCodeHashes, [codeHash])));
  return rowCount === 1;
}

/** Resolves with whether `code` was an unused TOTP code or recovery code of `userId`. */
export async function consumeAuthenticatorCode(
  dependencies: Dependencies,
  userId: string,
  code: string,
): Promise<boolean> {
  const authenticator = await findConfirmedAuthenticator(dependencies, userId);
  if (!authenticator) {
    return false;
  }
  return (await consumeTotpCode(dependencies, authenticator, code)) || consumeRecoveryCode(dependencies, userId, code);
}
