import {eq} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {isUniqueViolation} from '../../db/queries.ts';
import {users} from '../../db/schema/accounts.ts';
import {runTransaction} from '../../db/transaction.ts';
import {ApiError} from '../../http/ApiError.ts';
import {recordAuditEntry, type AuditEvent} from '../audit/recordAuditEntry.ts';
import {deleteMailedCodes} from '../auth/mailedCodes.ts';
import {revokeUserDevices} from '../devices/revocation.ts';
import {assertNotLastAdministrator, publishUserChange} from './administrators.ts';
import {createEmailTakenError} from './createUser.ts';
import {lockManagedUser} from './managedUsers.ts';
import type {ManagedUser, UserChanges} from './schemas.ts';

function listAuditEvents(previous: ManagedUser, updated: ManagedUser): AuditEvent[] {
  const target = {targetType: 'user', targetId: updated.id} as const;
  const events: AuditEvent[] = [];
  if (updated.name !== previous.name) {
    events.push({...target, action: 'rename'});
  }
  if (updated.email !== previous.email) {
    events.push({...target, action: 'update', details: {field: 'email'}});
  }
  if (updated.role !== previous.role) {
    events.push({...target, action: 'role_change', details: {previousRole: previous.role, role: updated.role}});
  }
  if (updated.active !== previous.active) {
    events.push({...target, action: updated.active ? 'reactivation' : 'deactivation'});
  }
  return events;
}

async function saveUser({db}: RequestContext, {id, name, email, role, active}: ManagedUser): Promise<void> {
  try {
    await db.update(users).set({name, email, role, active}).where(eq(users.id, id));
  } catch (error) {
    throw isUniqueViolation(error) ? createEmailTakenError(email) : error;
  }
}

export function updateUser(context: RequestContext, userId: string, changes: UserChanges): Promise<ManagedUser> {
  return runTransaction(context, async transaction => {
    const previous = await lockManagedUser(transaction, userId);
    if (previous.deletionStatus === 'erased') {
      throw new ApiError('conflict', `user ${userId} is erased and cannot be changed`);
    }
    const updated = {...previous, ...changes};
    if (updated.role !== 'admin' || !updated.active) {
      await assertNotLastAdministrator(transaction, userId);
    }
    await saveUser(transaction, updated);
    for (const event of listAuditEvents(previous, updated)) {
      await recordAuditEntry(transaction, event);
    }
    if (updated.email !== previous.email || !updated.active) {
      await deleteMailedCodes(transaction, userId);
    }
    if (!updated.active) {
      await revokeUserDevices(transaction, userId);
    }
    transaction.eventPublisher.revalidateSockets({userId});
    await publishUserChange(transaction, userId);
    return updated;
  });
}
