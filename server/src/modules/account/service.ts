import {eq, ne} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {getFirstRow} from '../../db/queries.ts';
import {users, type UserRow} from '../../db/schema/accounts.ts';
import {sessions} from '../../db/schema/auth.ts';
import {runTransaction} from '../../db/transaction.ts';
import {ApiError} from '../../http/ApiError.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {findConfirmedAuthenticator} from '../auth/authenticator.ts';
import {replacePassword} from '../auth/replacePassword.ts';
import {verifyPassword} from '../auth/secrets.ts';
import {endSessions} from '../auth/sessions.ts';
import {verifyWithThrottle} from '../auth/throttle.ts';
import {getCurrentUser} from '../users/directory.ts';
import type {Account, AccountChanges, PasswordChange} from './schemas.ts';

async function getUserRow({db, user}: RequestContext): Promise<UserRow> {
  return getFirstRow(await db.select().from(users).where(eq(users.id, user.id)));
}

export async function getAccount(context: RequestContext): Promise<Account> {
  const user = await getUserRow(context);
  const authenticator = await findConfirmedAuthenticator(context, user.id);
  return {
    emailNotificationsEnabled: user.emailNotificationsEnabled,
    hasAuthenticator: authenticator !== undefined,
    recoveryCodeCount: authenticator?.recoveryCodeHashes.length ?? 0,
  };
}

export async function updateAccount(context: RequestContext, changes: AccountChanges): Promise<Account> {
  await context.db.update(users).set(changes).where(eq(users.id, context.user.id));
  return getAccount(context);
}

export async function changePassword(
  context: RequestContext,
  {currentPassword, newPassword}: PasswordChange,
): Promise<void> {
  const user = await getUserRow(context);
  const {organisation} = await getCurrentUser(context, user.id);
  if (organisation.ssoType !== 'password') {
    throw new ApiError('forbidden', 'a password cannot be changed while the organisation uses SSO');
  }
  const isValid = await verifyWithThrottle(context, 'password', user.id, () =>
    verifyPassword(user.passwordHash, currentPassword),
  );
  if (!isValid) {
    throw new ApiError('invalid_credentials', 'currentPassword is incorrect');
  }
  await runTransaction(context, async transaction => {
    await replacePassword(transaction, user.id, newPassword);
    await endSessions(transaction, user.id, ne(sessions.id, context.sessionId));
    await recordAuditEntry(transaction, {action: 'password_change', targetType: 'user', targetId: user.id});
  });
}
