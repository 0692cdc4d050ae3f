import {eq} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {insertRow} from '../../db/insertRow.ts';
import {folders} from '../../db/schema/documents.ts';
import {workspaceMembers, workspaces} from '../../db/schema/workspaces.ts';
import {runTransaction} from '../../db/transaction.ts';
import {publishEntityChange} from '../../realtime/eventPublisher.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {assertActiveUsers} from '../users/directory.ts';
import {getManagedWorkspace, getWorkspace} from './queries.ts';
import type {NewWorkspace, Workspace, WorkspaceChanges} from './schemas.ts';

export function createWorkspace(context: RequestContext, newWorkspace: NewWorkspace): Promise<Workspace> {
  return runTransaction(context, async transaction => {
    const {db, user} = transaction;
    const memberIds = [...new Set([user.id, ...newWorkspace.memberIds])];
    await assertActiveUsers(transaction, memberIds, 'memberIds');
    const {id: workspaceId} = await insertRow(db, workspaces, {orgId: user.orgId, name: newWorkspace.name});
    await db.insert(workspaceMembers).values(memberIds.map(userId => ({workspaceId, userId})));
    await db.insert(folders).values({workspaceId, name: 'All files'});
    await recordAuditEntry(transaction, {action: 'creation', targetType: 'workspace', targetId: workspaceId});
    publishEntityChange(transaction, memberIds, {entityType: 'workspace', entityId: workspaceId});
    return getWorkspace(transaction, workspaceId);
  });
}

export function updateWorkspace(
  context: RequestContext,
  workspaceId: string,
  changes: WorkspaceChanges,
): Promise<Workspace> {
  return runTransaction(context, async transaction => {
    const workspace = await getManagedWorkspace(transaction, workspaceId);
    const {name = workspace.name, defaultLevel = workspace.defaultLevel} = changes;
    const target = {targetType: 'workspace', targetId: workspaceId} as const;
    if (name !== workspace.name) {
      await transaction.db.update(workspaces).set({name}).where(eq(workspaces.id, workspaceId));
      await recordAuditEntry(transaction, {...target, action: 'rename'});
    }
    if (defaultLevel !== workspace.defaultLevel) {
      await transaction.db.update(workspaces).set({defaultLevel}).where(eq(workspaces.id, workspaceId));
      await recordAuditEntry(transaction, {...target, action: 'permission_change', details: {defaultLevel}});
    }
    publishEntityChange(transaction, workspace.memberIds, {entityType: 'workspace', entityId: workspaceId});
    return {...workspace, name, defaultLevel};
  });
}
