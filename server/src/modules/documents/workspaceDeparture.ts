import {and, eq, inArray} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {documents, permissions} from '../../db/schema/documents.ts';

/** Removes the user's own grants on the documents of a workspace that they are leaving. */
export async function removeWorkspaceGrants({db}: RequestContext, workspaceId: string, userId: string): Promise<void> {
  const documentIds = db.select({id: documents.id}).from(documents).where(eq(documents.workspaceId, workspaceId));
  await db
    .delete(permissions)
    .where(
      and(
        eq(permissions.principalType, 'user'),
        eq(permissions.principalId, userId),
        inArray(permissions.documentId, documentIds),
      ),
    );
}
