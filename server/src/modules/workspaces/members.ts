import {and, eq} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {workspaceMembers} from '../../db/schema/workspaces.ts';
import {runTransaction} from '../../db/transaction.ts';
import {publishEntityChange} from '../../realtime/eventPublisher.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {removeWorkspaceGrants} from '../documents/workspaceDeparture.ts';
import {removeChannelMemberships} from '../chat/workspaceDeparture.ts';
import {removeEventAttendance} from '../events/workspaceDeparture.ts';
import {assertActiveUsers} from '../users/directory.ts';
import {getManagedWorkspace} from './queries.ts';

export function addWorkspaceMember(context: RequestContext, workspaceId: string, userId: string): Promise<void> {
  return runTransaction(context, async transaction => {
    const {memberIds} = await getManagedWorkspace(transaction, workspaceId);
    await assertActiveUsers(transaction, [userId], 'userId');
    const {rowCount} = await transaction.db
      .insert(workspaceMembers)
      .values({workspaceId, userId})
      .onConflictDoNothing();
    if (rowCount === 0) {
      return;
    }
    await recordAuditEntry(transaction, {
      action: 'member_addition',
      targetType: 'workspace',
      targetId: workspaceId,
      details: {userId},
    });
    publishEntityChange(transaction, [...memberIds, userId], {entityType: 'workspace', entityId: workspaceId});
  });
}

export function removeWorkspaceMember(context: RequestContext, workspaceId: string, userId: string): Promise<void> {
  return runTransaction(context, async transaction => {
    const {memberIds} = await getManagedWorkspace(transaction, workspaceId);
    const {rowCount} = await transaction.db
      .delete(workspaceMembers)
      .where(and(eq(workspaceMembers.workspaceId, workspaceId), eq(workspaceMembers.userId, userId)));
    if (rowCount === 0) {
      return;
    }
    await removeChannelMemberships(transaction, workspaceId, userId);
    await removeEventAttendance(transaction, workspaceId, userId);
    await removeWorkspaceGrants(transaction, workspaceId, userId);
    await recordAuditEntry(transaction, {
      action: 'member_removal',
      targetType: 'workspace',
      targetId: workspaceId,
      details: {userId},
    });
    publishEntityChange(transaction, memberIds, {entityType: 'workspace', entityId: workspaceId});
  });
}

/** The caller must be an administrator, who manages every workspace. */
export async function removeFromAllWorkspaces(transaction: RequestContext, userId: string): Promise<void> {
  const memberships = await transaction.db.select().from(workspaceMembers).where(eq(workspaceMembers.userId, userId));
  for (const {workspaceId} of memberships) {
    await removeWorkspaceMember(transaction, workspaceId, userId);
  }
}
