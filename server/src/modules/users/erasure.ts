import {and, eq, or} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {devices, users} from '../../db/schema/accounts.ts';
import {notifications} from '../../db/schema/notifications.ts';
import {deleteMailedCodes} from '../auth/mailedCodes.ts';
import {resetMfa} from '../auth/resetMfa.ts';
import {eraseUserMessages} from '../chat/erasure.ts';
import {revokeUserDevices} from '../devices/revocation.ts';
import {eraseUserComments} from '../documents/erasure.ts';
import {removeFromAllWorkspaces} from '../workspaces/members.ts';

/** The user and device rows remain, anonymised: records refer to them, and the devices must still learn to wipe. */
export async function eraseUser(transaction: RequestContext, userId: string): Promise<void> {
  const {db} = transaction;
  await db
    .update(users)
    .set({name: 'Deleted user', passwordHash: null, active: false, deletionStatus: 'erased'})
    .where(eq(users.id, userId));
  await resetMfa(transaction, userId);
  await deleteMailedCodes(transaction, userId);
  await revokeUserDevices(transaction, userId);
  await db
    .update(devices)
    .set({installationId: '', platform: '', model: 'Erased device', pushToken: null})
    .where(eq(devices.userId, userId));
  await eraseUserMessages(transaction, userId);
  await eraseUserComments(transaction, userId);
  await removeFromAllWorkspaces(transaction, userId);
  // Changing a unique column blocks every foreign key check on the row. Any earlier, that would deadlock with a
  // transaction that refers to the user while it holds a lock that the steps above need.
  await db
    .update(users)
    .set({email: `${userId}@erased.invalid`})
    .where(eq(users.id, userId));
  const isMentionByUser = and(eq(notifications.actorId, userId), eq(notifications.kind, 'mention'));
  await db.delete(notifications).where(or(eq(notifications.userId, userId), isMentionByUser));
}
