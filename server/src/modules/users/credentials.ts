import {eq} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {mfaChallenges, passwordResets} from '../../db/schema/auth.ts';
import {runTransaction} from '../../db/transaction.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {resetMfa} from '../auth/resetMfa.ts';
import {publishUserChange} from './administrators.ts';
import {getManagedUser} from './managedUsers.ts';

/** Invalidates the sign-in and password reset codes that were sent to the user's address. */
export async function deleteMailedCodes({db}: RequestContext, userId: string): Promise<void> {
  await db.delete(mfaChallenges).where(eq(mfaChallenges.userId, userId));
  await db.delete(passwordResets).where(eq(passwordResets.userId, userId));
}

export function resetUserMfa(context: RequestContext, userId: string): Promise<void> {
  return runTransaction(context, async transaction => {
    await getManagedUser(transaction, userId);
    await resetMfa(transaction, userId);
    await recordAuditEntry(transaction, {action: 'mfa_reset', targetType: 'user', targetId: userId});
    await publishUserChange(transaction, userId);
  });
}
