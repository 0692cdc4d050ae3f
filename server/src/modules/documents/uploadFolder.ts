import {and, eq, sql} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {documents, folders} from '../../db/schema/documents.ts';
import {createNotFoundError} from '../../http/ApiError.ts';
import {isInWorkspacesOf} from '../workspaces/membership.ts';
import {isDocumentReadableBy} from './access.ts';
import {toNameKey} from './names.ts';

export interface UploadFolder {
  id: string;
  workspaceId: string;
  isMember: boolean;
}

/** Inside a transaction, the folder cannot be deleted until the commit. */
export async function lockUploadFolder({db, user}: RequestContext, folderId: string): Promise<UploadFolder> {
  const isMember = sql<boolean>`${isInWorkspacesOf(folders.workspaceId, user.id)}`;
  const [folder] = await db
    .select({id: folders.id, workspaceId: folders.workspaceId, isMember})
    .from(folders)
    .where(eq(folders.id, folderId))
    .for('key share');
  if (!folder) {
    throw createNotFoundError('folder', folderId);
  }
  return folder;
}

/** A caller outside the workspace reaches a folder only through the name of a document that is shared with them. */
export async function assertFolderReachable({db, user}: RequestContext, folderId: string, name: string): Promise<void> {
  const isMemberFolder = and(eq(folders.id, folderId), isInWorkspacesOf(folders.workspaceId, user.id));
  if ((await db.$count(folders, isMemberFolder)) > 0) {
    return;
  }
  const isSameName = and(eq(documents.folderId, folderId), eq(documents.nameKey, toNameKey(name)));
  if ((await db.$count(documents, and(isSameName, isDocumentReadableBy(user)))) === 0) {
    throw createNotFoundError('folder', folderId);
  }
}
