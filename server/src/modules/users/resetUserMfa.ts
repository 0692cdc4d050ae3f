import type {RequestContext} from '../../context.ts';
import {runTransaction} from '../../db/transaction.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {resetMfa} from '../auth/resetMfa.ts';
import {publishUserChange} from './administrators.ts';
import {getManagedUser} from './managedUsers.ts';

export function resetUserMfa(context: RequestContext, userId: string): Promise<void> {
  return runTransaction(context, async transaction => {
    await getManagedUser(transaction, userId);
    await resetMfa(transaction, userId);
    await recordAuditEntry(transaction, {action: 'mfa_reset', targetType: 'user', targetId: userId});
    await publishUserChange(transaction, userId);
  });
}
