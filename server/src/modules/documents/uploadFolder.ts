import {and, eq, sql} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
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

const HAS_FOLDER_ID = eq(folders.id, sql.placeholder('folderId'));
const IS_MEMBER = isInWorkspacesOf(folders.workspaceId, sql.placeholder('userId'));

const getLockedFolderQuery = definePreparedQuery(db =>
  db
    .select({id: folders.id, workspaceId: folders.workspaceId, isMember: sql<boolean>`${IS_MEMBER}`})
    .from(folders)
    .where(HAS_FOLDER_ID)
    .for('key share')
    .prepare('lock_upload_folder'),
);

const getMemberFolderQuery = definePreparedQuery(db =>
  db.select({id: folders.id}).from(folders).where(and(HAS_FOLDER_ID, IS_MEMBER)).prepare('get_member_folder'),
);

/** Inside a transaction, the folder cannot be deleted until the commit. */
export async function lockUploadFolder({db, user}: RequestContext, folderId: string): Promise<UploadFolder> {
  const [folder] = await getLockedFolderQuery(db).execute({folderId, userId: user.id});
  if (!folder) {
    throw createNotFoundError('folder', folderId);
  }
  return folder;
}

/** A caller outside the workspace reaches a folder only through the name of a document that is shared with them. */
export async function assertFolderReachable({db, user}: RequestContext, folderId: string, name: string): Promise<void> {
  const [memberFolder] = await getMemberFolderQuery(db).execute({folderId, userId: user.id});
  if (memberFolder) {
    return;
  }
  const isSameName = and(eq(documents.folderId, folderId), eq(documents.nameKey, toNameKey(name)));
  if ((await db.$count(documents, and(isSameName, isDocumentReadableBy(user)))) === 0) {
    throw createNotFoundError('folder', folderId);
  }
}
