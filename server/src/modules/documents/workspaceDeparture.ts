import {and, eq} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {permissions} from '../../db/schema/documents.ts';

/** Removes the user's own grants on the documents of a workspace that they are leaving. */
export async function removeWorkspaceGrants({db}: RequestContext, workspaceId: string, userId: string): Promise<void> {
  await db
    .delete(permissions)
    .where(
      and(
        eq(permissions.principalType, 'user'),
        eq(permissions.principalId, userId),
        eq(permissions.workspaceId, workspaceId),
      ),
    );
}
