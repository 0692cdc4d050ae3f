import {and, eq, isNull} from 'drizzle-orm';
import {lookup as lookUpMimeType} from 'mime-types';
import type {RequestContext} from '../../context.ts';
import {getFirstRow, lockKey} from '../../db/queries.ts';
import {documents, documentVersions, folders, type DocumentRow} from '../../db/schema/documents.ts';
import {runTransaction} from '../../db/transaction.ts';
import {ApiError, createFieldError, createNotFoundError} from '../../http/ApiError.ts';
import type {MultipartUpload} from '../../http/multipart.ts';
import {parseInput} from '../../http/parseInput.ts';
import type {CreateResult} from '../../http/route.ts';
import {publishEntityChange} from '../../realtime/eventPublisher.ts';
import type {StoredFile} from '../../storage/fileStorage.ts';
import {schedulePreview} from '../previews/schedulePreview.ts';
import {assertMinimumRole} from '../users/policy.ts';
import {isInWorkspacesOf} from '../workspaces/membership.ts';
import {insertDefaultGrants} from './defaultGrants.ts';
import {assertContentNotExecutable, assertNameNotExecutable} from './executables.ts';
import {toNameKey} from './names.ts';
import {findDocument, getDocument} from './queries.ts';
import {listDocumentReaderIds} from './readers.ts';
import {documentNameSchema, type Document, type UploadFields} from './schemas.ts';
import {recordVersionAction} from './versions.ts';

interface StoredUpload extends UploadFields {
  name: string;
  mimeType: string;
  workspaceId?: string;
  file: StoredFile;
}

async function getFolderWorkspaceId({db, user}: RequestContext, folderId: string): Promise<string> {
  const [folder] = await db
    .select()
    .from(folders)
    .where(and(eq(folders.id, folderId), isInWorkspacesOf(folders.workspaceId, user.id)));
  if (!folder) {
    throw createNotFoundError('folder', folderId);
  }
  return folder.workspaceId;
}

async function findSameNameDocument(
  transaction: RequestContext,
  {folderId, name}: StoredUpload,
): Promise<DocumentRow | undefined> {
  if (!folderId) {
    return undefined;
  }
  // Serialises simultaneous uploads of a name that has no row to lock yet.
  await lockKey(transaction.db, `document-name:${folderId}:${toNameKey(name)}`);
  const [document] = await transaction.db
    .select()
    .from(documents)
    .where(and(eq(documents.folderId, folderId), eq(documents.nameKey, toNameKey(name)), isNull(documents.deletedAt)))
    .for('no key update');
  return document;
}

function assertBaseVersion({baseVersion}: StoredUpload, currentVersion: number): void {
  if (baseVersion !== undefined && baseVersion !== currentVersion) {
    throw new ApiError('version_conflict', `baseVersion (${baseVersion}) is not currentVersion (${currentVersion})`);
  }
}

async function insertDocument(transaction: RequestContext, upload: StoredUpload): Promise<DocumentRow> {
  const {db, user, clock} = transaction;
  const {folderId, workspaceId, name, mimeType} = upload;
  assertBaseVersion(upload, 0);
  const [document] = await db
    .insert(documents)
    .values({
      id: folderId ? undefined : upload.clientId,
      orgId: user.orgId,
      workspaceId,
      folderId,
      name,
      nameKey: toNameKey(name),
      mimeType,
      currentVersion: 1,
      ownerId: user.id,
      updatedAt: clock.now(),
    })
    .onConflictDoNothing()
    .returning();
  if (!document) {
    throw new ApiError('conflict', `clientId or name "${name}" belongs to another document`);
  }
  await insertDefaultGrants(transaction, document, upload.isPrivate ?? false);
  return document;
}

async function incrementVersion(
  transaction: RequestContext,
  {id, currentVersion}: DocumentRow,
  upload: StoredUpload,
): Promise<DocumentRow> {
  const document = await findDocument(transaction, id);
  if (!document?.capabilities.canEdit) {
    throw new ApiError('forbidden', `name "${upload.name}" belongs to a document that the caller cannot edit`, {
      fieldErrors: {name: 'is taken'},
    });
  }
  assertBaseVersion(upload, currentVersion);
  // A new version is readable by the document's readers, which is not what isPrivate asks for.
  if (upload.isPrivate && upload.baseVersion === undefined) {
    throw new ApiError('version_conflict', `isPrivate cannot apply to the existing document named "${upload.name}"`);
  }
  const changes = {currentVersion: currentVersion + 1, updatedAt: transaction.clock.now()};
  return getFirstRow(await transaction.db.update(documents).set(changes).where(eq(documents.id, id)).returning());
}

async function findReplayedDocumentId({db, user}: RequestContext, clientId: string): Promise<string | undefined> {
  await lockKey(db, `upload:${user.id}:${clientId}`);
  const [version] = await db
    .select()
    .from(documentVersions)
    .where(and(eq(documentVersions.uploadedBy, user.id), eq(documentVersions.clientId, clientId)));
  return version?.documentId;
}

async function recordUpload(transaction: RequestContext, upload: StoredUpload): Promise<CreateResult<Document>> {
  const replayedDocumentId = upload.clientId && (await findReplayedDocumentId(transaction, upload.clientId));
  if (replayedDocumentId) {
    return {entity: await getDocument(transaction, replayedDocumentId), isReplay: true};
  }

  const existingDocument = await findSameNameDocument(transaction, upload);
  const document = existingDocument
    ? await incrementVersion(transaction, existingDocument, upload)
    : await insertDocument(transaction, upload);
  const version = getFirstRow(
    await transaction.db
      .insert(documentVersions)
      .values({
        ...upload.file,
        documentId: document.id,
        number: document.currentVersion,
        clientId: upload.clientId,
        mimeType: upload.mimeType,
        previewStatus: 'pending',
        uploadedBy: transaction.user.id,
        uploadedAt: document.updatedAt,
      })
      .returning(),
  );
  await schedulePreview(transaction, version, document.name);
  await recordVersionAction(transaction, 'upload', version);
  publishEntityChange(transaction, await listDocumentReaderIds(transaction, document.id), {
    entityType: 'document',
    entityId: document.id,
  });
  return {entity: await getDocument(transaction, document.id), isReplay: false};
}

export async function uploadDocument(
  context: RequestContext,
  {fields, filename, content}: MultipartUpload<UploadFields>,
): Promise<CreateResult<Document>> {
  const {fileStorage} = context;
  const name = fields.name ?? parseInput(documentNameSchema, filename, 'name');
  assertNameNotExecutable(name);
  assertNameNotExecutable(filename);
  if (fields.isPrivate) {
    assertMinimumRole(context.user, 'manager');
  }
  const workspaceId = fields.folderId && (await getFolderWorkspaceId(context, fields.folderId));
  const mimeType = lookUpMimeType(name) || 'application/octet-stream';

  const file = await fileStorage.saveFile(content);
  try {
    if (file.sizeBytes === 0) {
      throw createFieldError('file', 'must not be empty');
    }
    await assertContentNotExecutable(fileStorage, file);
    const result = await runTransaction(context, transaction =>
      recordUpload(transaction, {...fields, name, mimeType, workspaceId, file}),
    );
    if (result.isReplay) {
      await fileStorage.deleteFile(file.storageKey);
    }
    return result;
  } catch (error) {
    // After any other error the commit may have succeeded, so the file is left to the orphan sweep.
    if (error instanceof ApiError) {
      await fileStorage.deleteFile(file.storageKey);
    }
    throw error;
  }
}
