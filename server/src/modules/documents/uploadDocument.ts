import {and, eq} from 'drizzle-orm';
import {lookup as lookUpMimeType} from 'mime-types';
import type {RequestContext} from '../../context.ts';
import {isUniqueViolation} from '../../db/queries.ts';
import {documentVersions} from '../../db/schema/documents.ts';
import {runTransaction} from '../../db/transaction.ts';
import {ApiError, createFieldError} from '../../http/ApiError.ts';
import type {MultipartUpload} from '../../http/multipart.ts';
import {parseInput} from '../../http/parseInput.ts';
import type {CreateResult} from '../../http/route.ts';
import {assertMinimumRole} from '../users/policy.ts';
import {assertContentNotExecutable, assertNameNotExecutable} from './executables.ts';
import type {VersionFile} from './insertVersion.ts';
import {getDocument} from './queries.ts';
import {recordUpload} from './recordUpload.ts';
import {documentNameSchema, type Document, type UploadFields} from './schemas.ts';
import {assertFolderReachable} from './uploadFolder.ts';

async function acceptFile(context: RequestContext, fields: UploadFields, file: VersionFile): Promise<Document> {
  if (file.sizeBytes === 0) {
    throw createFieldError('file', 'must not be empty');
  }
  await assertContentNotExecutable(context.fileStorage, file);
  return runTransaction(context, transaction => recordUpload(transaction, fields, file)).catch(error => {
    throw isUniqueViolation(error) ? new ApiError('conflict', `clientId ${fields.clientId} is already in use`) : error;
  });
}

async function storeUpload(
  context: RequestContext,
  {fields, filename, content}: MultipartUpload<UploadFields>,
): Promise<Document> {
  const fileName = fields.name ?? parseInput(documentNameSchema, filename, 'name');
  assertNameNotExecutable(fileName);
  assertNameNotExecutable(filename);
  if (fields.isPrivate) {
    assertMinimumRole(context.user, 'manager');
  }
  if (fields.folderId) {
    await assertFolderReachable(context, fields.folderId, fileName);
  }
  const mimeType = lookUpMimeType(fileName) || 'application/octet-stream';
  const storedFile = await context.fileStorage.saveFile(content);
  try {
    return await acceptFile(context, fields, {...storedFile, fileName, mimeType});
  } catch (error) {
    // After any other error the commit may have succeeded, so the file is left to the orphan sweep.
    if (error instanceof ApiError) {
      await context.fileStorage.deleteFile(storedFile.storageKey);
    }
    throw error;
  }
}

async function findUploadedDocumentId({db, user}: RequestContext, clientId: string): Promise<string | undefined> {
  const [version] = await db
    .select({documentId: documentVersions.documentId})
    .from(documentVersions)
    .where(and(eq(documentVersions.uploadedBy, user.id), eq(documentVersions.clientId, clientId)));
  return version?.documentId;
}

export async function uploadDocument(
  context: RequestContext,
  upload: MultipartUpload<UploadFields>,
): Promise<CreateResult<Document>> {
  try {
    return {entity: await storeUpload(context, upload), isReplay: false};
  } catch (error) {
    // A repeat is always refused, at the latest by the unique clientId, so only a refusal needs this look-up.
    const {clientId} = upload.fields;
    const documentId = error instanceof ApiError && clientId && (await findUploadedDocumentId(context, clientId));
    if (!documentId) {
      throw error;
    }
    return {entity: await getDocument(context, documentId), isReplay: true};
  }
}
