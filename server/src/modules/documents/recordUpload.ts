import {randomUUID} from 'node:crypto';
import {and, eq, gte, isNull, sql} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {getFirstRow} from '../../db/queries.ts';
import {documents, type DocumentRow} from '../../db/schema/documents.ts';
import {ApiError, createNotFoundError} from '../../http/ApiError.ts';
import {getEffectiveLevel} from './access.ts';
import {recordDocumentAction} from './audit.ts';
import {insertDefaultGrants} from './defaultGrants.ts';
import {insertCurrentVersion, type VersionFile} from './insertVersion.ts';
import {toNameKey} from './names.ts';
import {getDocument} from './queries.ts';
import {listDocumentReaderIds, publishDocumentChange} from './readers.ts';
import type {Document, UploadFields} from './schemas.ts';
import {lockUploadFolder, type UploadFolder} from './uploadFolder.ts';

const getUpsertQuery = definePreparedQuery(db =>
  db
    .insert(documents)
    .values({
      id: sql.placeholder('id'),
      orgId: sql.placeholder('orgId'),
      workspaceId: sql.placeholder('workspaceId'),
      folderId: sql.placeholder('folderId'),
      name: sql.placeholder('name'),
      nameKey: sql.placeholder('nameKey'),
      mimeType: sql.placeholder('mimeType'),
      ownerId: sql.placeholder('ownerId'),
      updatedAt: sql.placeholder('updatedAt'),
      currentVersion: 1,
    })
    .onConflictDoUpdate({
      target: [documents.folderId, documents.nameKey],
      targetWhere: isNull(documents.deletedAt),
      set: {
        currentVersion: sql`${documents.currentVersion} + 1`,
        mimeType: sql`excluded.mime_type`,
        updatedAt: sql`excluded.updated_at`,
      },
    })
    .returning()
    .prepare('upsert_document'),
);

/** Inserts the document or counts its next version. The unique index on the name serialises simultaneous uploads. */
async function upsertDocument(
  {db, user, clock}: RequestContext,
  folder: UploadFolder | undefined,
  {fileName, mimeType}: VersionFile,
  clientId: string | undefined,
): Promise<DocumentRow> {
  const rows = await getUpsertQuery(db).execute({
    id: !folder && clientId ? clientId : randomUUID(),
    orgId: user.orgId,
    workspaceId: folder?.workspaceId,
    folderId: folder?.id,
    name: fileName,
    nameKey: toNameKey(fileName),
    mimeType,
    ownerId: user.id,
    updatedAt: clock.now(),
  });
  return getFirstRow(rows);
}

async function assertNewVersionAllowed(
  {db, user}: RequestContext,
  documentId: string,
  isPrivate: boolean,
): Promise<void> {
  const isEditable = and(eq(documents.id, documentId), gte(getEffectiveLevel(user), 'edit'));
  if ((await db.$count(documents, isEditable)) === 0) {
    throw new ApiError('forbidden', 'name belongs to a document that the caller cannot edit', {
      fieldErrors: {name: 'is taken'},
    });
  }
  // A new version is readable by the document's readers, which is not what isPrivate asks for.
  if (isPrivate && (await listDocumentReaderIds({db}, documentId)).some(readerId => readerId !== user.id)) {
    throw new ApiError('version_conflict', `isPrivate cannot apply to document ${documentId}, which others can read`);
  }
}

/** Writes the rows of a stored upload. A refusal rolls back the version number that it counted. */
export async function recordUpload(
  transaction: RequestContext,
  fields: UploadFields,
  file: VersionFile,
): Promise<Document> {
  const {folderId, clientId, baseVersion, isPrivate = false} = fields;
  const folder = folderId ? await lockUploadFolder(transaction, folderId) : undefined;
  const document = await upsertDocument(transaction, folder, file, clientId);
  const previousVersion = document.currentVersion - 1;

  if (previousVersion > 0) {
    await assertNewVersionAllowed(transaction, document.id, isPrivate);
  } else if (folder?.isMember) {
    await insertDefaultGrants(transaction, document.id, folder.workspaceId, isPrivate);
  } else if (folder) {
    throw createNotFoundError('folder', folder.id);
  }
  if (baseVersion !== undefined && baseVersion !== previousVersion) {
    throw new ApiError('version_conflict', `baseVersion (${baseVersion}) is not currentVersion (${previousVersion})`);
  }

  await insertCurrentVersion(transaction, document, file, clientId);
  await recordDocumentAction(transaction, 'upload', document.id, {versionNumber: document.currentVersion});
  await publishDocumentChange(transaction, document.id);
  return getDocument(transaction, document.id);
}
