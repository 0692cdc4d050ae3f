import type {RequestContext} from '../../context.ts';
import {insertRow} from '../../db/insertRow.ts';
import {documentVersions, type DocumentRow} from '../../db/schema/documents.ts';
import type {StoredFile} from '../../storage/fileStorage.ts';
import {getInitialPreviewColumns, schedulePreview} from '../previews/schedulePreview.ts';

export interface VersionFile extends StoredFile {
  fileName: string;
  mimeType: string;
}

/** Inserts the version that `document.currentVersion` already counts, and schedules its preview. */
export async function insertCurrentVersion(
  transaction: RequestContext,
  document: DocumentRow,
  {fileName, mimeType, storageKey, sizeBytes, sha256}: VersionFile,
  clientId?: string,
): Promise<void> {
  const version = await insertRow(transaction.db, documentVersions, {
    documentId: document.id,
    number: document.currentVersion,
    clientId,
    storageKey,
    sizeBytes,
    sha256,
    fileName,
    mimeType,
    uploadedBy: transaction.user.id,
    uploadedAt: document.updatedAt,
    ...getInitialPreviewColumns({storageKey, sizeBytes, sha256}, fileName),
  });
  await schedulePreview(transaction, version);
}
