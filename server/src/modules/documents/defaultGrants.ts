import {and, eq, gte} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {getFirstRow} from '../../db/queries.ts';
import {users} from '../../db/schema/accounts.ts';
import {permissions, type DocumentRow} from '../../db/schema/documents.ts';
import {workspaceMembers, workspaces} from '../../db/schema/workspaces.ts';

type Grant = Omit<typeof permissions.$inferInsert, 'documentId'>;

async function listWorkspaceManagerIds({db}: RequestContext, workspaceId: string): Promise<string[]> {
  const rows = await db
    .select({id: users.id})
    .from(workspaceMembers)
    .innerJoin(users, eq(users.id, workspaceMembers.userId))
    .where(and(eq(workspaceMembers.workspaceId, workspaceId), gte(users.role, 'manager'), eq(users.active, true)));
  return rows.map(row => row.id);
}

async function listDefaultGrants(
  context: RequestContext,
  workspaceId: string | null,
  isPrivate: boolean,
): Promise<Grant[]> {
  const {db, user} = context;
  if (workspaceId === null) {
    // An attachment never changes, so nobody has more than view.
    return [{principalType: 'user', principalId: user.id, level: 'view'}];
  }
  // A member cannot set permissions, so the workspace's managers must be able to.
  const managerIds = user.role === 'member' ? await listWorkspaceManagerIds(context, workspaceId) : [];
  const grants = [user.id, ...managerIds].map((principalId): Grant => ({
    principalType: 'user',
    principalId,
    level: 'manage',
  }));
  if (isPrivate) {
    return grants;
  }
  const {defaultLevel} = getFirstRow(await db.select().from(workspaces).where(eq(workspaces.id, workspaceId)));
  return [...grants, {principalType: 'workspace', principalId: workspaceId, level: defaultLevel}];
}

export async function insertDefaultGrants(
  context: RequestContext,
  document: DocumentRow,
  isPrivate: boolean,
): Promise<void> {
  const grants = await listDefaultGrants(context, document.workspaceId, isPrivate);
  await context.db.insert(permissions).values(grants.map(grant => ({...grant, documentId: document.id})));
}
