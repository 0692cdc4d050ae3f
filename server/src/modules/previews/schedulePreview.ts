import {eq} from 'drizzle-orm';
import type {Dependencies} from '../../context.ts';
import type {DocumentVersionRow} from '../../db/schema/documents.ts';
import {documentTexts} from '../../db/schema/documentTexts.ts';
import {enqueueJob} from '../../jobs/job.ts';
import type {StoredFile} from '../../storage/fileStorage.ts';
import {getExtension} from '../documents/names.ts';
import {convertPreviewJob} from './convertPreview.ts';
import {extractTextJob} from './extractText.ts';
import {findPreviewFormat, isTextFormat, type PreviewFormat} from './formats.ts';
import {MAX_TEXT_PREVIEW_SIZE_BYTES} from './limits.ts';
import {toReadyPreviewColumns, type PreviewColumns, type PreviewFile} from './previewColumns.ts';
import {TEXT_MIME_TYPE} from './renditions.ts';

/** Returns the original as its own preview, unless it needs a rendition. */
function findDirectPreview(format: PreviewFormat, file: StoredFile): PreviewFile | undefined {
  if (format.category === 'pdf') {
    return {...file, mimeType: 'application/pdf'};
  }
  if (isTextFormat(format) && file.sizeBytes <= MAX_TEXT_PREVIEW_SIZE_BYTES) {
    return {...file, mimeType: TEXT_MIME_TYPE};
  }
  return undefined;
}

/** The preview columns with which a version of `file` is inserted. */
export function getInitialPreviewColumns(file: StoredFile, fileName: string): PreviewColumns {
  const format = findPreviewFormat(getExtension(fileName));
  if (!format) {
    return {previewStatus: 'unsupported'};
  }
  const directPreview = findDirectPreview(format, file);
  return directPreview ? toReadyPreviewColumns(format, directPreview) : {previewStatus: 'pending'};
}

/** Queues the conversion or the text extraction of a new `version`. Call it in the inserting transaction. */
export async function schedulePreview({db}: Pick<Dependencies, 'db'>, version: DocumentVersionRow): Promise<void> {
  if (version.number > 1) {
    await db.delete(documentTexts).where(eq(documentTexts.documentId, version.documentId));
  }
  if (version.previewStatus !== 'unsupported') {
    const job = version.previewStatus === 'ready' ? extractTextJob : convertPreviewJob;
    await enqueueJob({db}, job, {versionId: version.id, extension: getExtension(version.fileName)});
  }
}
