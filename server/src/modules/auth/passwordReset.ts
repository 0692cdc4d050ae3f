import {and, eq, gt} from 'drizzle-orm';
import type {PublicContext} from '../../context.ts';
import type {UserRow} from '../../db/schema/accounts.ts';
import {passwordResets} from '../../db/schema/auth.ts';
import {runTransaction} from '../../db/transaction.ts';
import {ApiError} from '../../http/ApiError.ts';
import {reportError} from '../../http/errorHandler.ts';
import {findPasswordUser, recordAccountEvent} from './accounts.ts';
import {replacePassword} from './replacePassword.ts';
import type {PasswordResetConfirmation, PasswordResetRequest} from './schemas.ts';
import {generateCode, hashCode, UNAMBIGUOUS_CHARACTERS} from './secrets.ts';
import {endSessions} from './sessions.ts';
import {clearAttempts, countAttempt, verifyWithThrottle} from './throttle.ts';

const RESET_CODE_LIFETIME_MS = 30 * 60_000;

async function sendResetCode(context: PublicContext, user: UserRow): Promise<void> {
  const {db, clock, config, mailer} = context;
  await countAttempt(context, 'reset_request', user.id);
  const resetCode = generateCode(UNAMBIGUOUS_CHARACTERS, 10);
  const reset = {
    codeHash: hashCode(config, resetCode),
    expiresAt: new Date(clock.now().getTime() + RESET_CODE_LIFETIME_MS),
  };
  await db
    .insert(passwordResets)
    .values({userId: user.id, ...reset})
    .onConflictDoUpdate({target: passwordResets.userId, set: reset});
  await mailer.sendMail({
    to: user.email,
    subject: 'Set your Portico password',
    text: `Enter this code in Portico to set your password:\n\n${resetCode}\n\nIt works for 30 minutes. If you did not ask for it, you can ignore this e-mail.\n`,
  });
}

export async function requestPasswordReset(context: PublicContext, request: PasswordResetRequest): Promise<void> {
  const user = await findPasswordUser(context, request);
  if (user) {
    // Not awaited: its duration or failure would reveal that the account exists.
    sendResetCode(context, user).catch(error => reportError(context.logger, error));
  }
}

/** Resolves with false, and changes nothing, unless `resetCode` is the user's current code. */
function applyPasswordReset(
  context: PublicContext,
  user: UserRow,
  {resetCode, password}: PasswordResetConfirmation,
): Promise<boolean> {
  return runTransaction(context, async transaction => {
    const {db, clock, config} = transaction;
    const {rowCount} = await db
      .delete(passwordResets)
      .where(
        and(
          eq(passwordResets.userId, user.id),
          eq(passwordResets.codeHash, hashCode(config, resetCode)),
          gt(passwordResets.expiresAt, clock.now()),
        ),
      );
    if (rowCount === 0) {
      return false;
    }
    await replacePassword(transaction, user.id, password);
    await endSessions(transaction, user.id);
    await recordAccountEvent(transaction, user, {action: 'password_change'});
    return true;
  });
}

export async function confirmPasswordReset(
  context: PublicContext,
  confirmation: PasswordResetConfirmation,
): Promise<void> {
  const user = await findPasswordUser(context, confirmation);
  const accountKey = `${confirmation.domain}:${confirmation.email}`;
  const isApplied = await verifyWithThrottle(
    context,
    'reset_code',
    accountKey,
    async () => user !== undefined && applyPasswordReset(context, user, confirmation),
  );
  if (!isApplied) {
    throw new ApiError('invalid_code', 'resetCode is incorrect or has expired');
  }
  // The counted failures were against the previous password.
  await clearAttempts(context, 'password', accountKey);
}
