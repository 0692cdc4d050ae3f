import {randomUUID} from 'node:crypto';
import {and, eq} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {insertRowIfAbsent} from '../../db/insertRow.ts';
import {getFirstRow} from '../../db/queries.ts';
import {folders} from '../../db/schema/documents.ts';
import {workspaceMembers, workspaces} from '../../db/schema/workspaces.ts';
import {runTransaction} from '../../db/transaction.ts';
import type {CreateResult} from '../../http/route.ts';
import {publishEntityChange} from '../../realtime/eventPublisher.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {assertActiveUsers} from '../users/directory.ts';
import {getManagedWorkspace, getWorkspace} from './queries.ts';
import type {NewWorkspace, Workspace, WorkspaceChanges} from './schemas.ts';

async function getReplayedWorkspace(context: RequestContext, clientId: string): Promise<Workspace> {
  const rows = await context.db
    .select({id: workspaces.id})
    .from(workspaces)
    .where(and(eq(workspaces.orgId, context.user.orgId), eq(workspaces.clientId, clientId)));
  return getWorkspace(context, getFirstRow(rows).id);
}

export function createWorkspace(context: RequestContext, newWorkspace: NewWorkspace): Promise<CreateResult<Workspace>> {
  return runTransaction(context, async transaction => {
    const {db, user} = transaction;
    const {clientId = randomUUID(), name} = newWorkspace;
    const workspace = await insertRowIfAbsent(db, workspaces, {orgId: user.orgId, name, clientId});
    if (!workspace) {
      return {entity: await getReplayedWorkspace(transaction, clientId), isReplay: true};
    }
    const workspaceId = workspace.id;
    const memberIds = [...new Set([user.id, ...newWorkspace.memberIds])];
    await assertActiveUsers(transaction, memberIds, 'memberIds');
    await db.insert(workspaceMembers).values(memberIds.map(userId => ({workspaceId, userId})));
    await db.insert(folders).values({workspaceId, name: 'All files'});
    await recordAuditEntry(transaction, {action: 'creation', targetType: 'workspace', targetId: workspaceId});
    publishEntityChange(transaction, memberIds, {entityType: 'workspace', entityId: workspaceId});
    return {entity: await getWorkspace(transaction, workspaceId), isReplay: false};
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
