import type {RequestContext} from '../../context.ts';
import {getFirstRow} from '../../db/queries.ts';
import {documentVersions, type DocumentRow} from '../../db/schema/documents.ts';
import type {StoredFile} from '../../storage/fileStorage.ts';
import {schedulePreview} from '../previews/schedulePreview.ts';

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
  const versions = await transaction.db
    .insert(documentVersions)
    .values({
      documentId: document.id,
      number: document.currentVersion,
      clientId,
      storageKey,
      sizeBytes,
      sha256,
      fileName,
      mimeType,
      previewStatus: 'pending',
      uploadedBy: transaction.user.id,
      uploadedAt: document.updatedAt,
    })
    .returning();
  await schedulePreview(transaction, getFirstRow(versions), fileName);
}
