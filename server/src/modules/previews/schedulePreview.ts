import {eq} from 'drizzle-orm';
import type {Dependencies} from '../../context.ts';
import {documentVersions, type DocumentVersionRow} from '../../db/schema/documents.ts';
import {documentTexts} from '../../db/schema/documentTexts.ts';
import {enqueueJob} from '../../jobs/job.ts';
import {getExtension} from '../documents/names.ts';
import {convertPreviewJob} from './convertPreview.ts';
import {extractTextJob} from './extractText.ts';
import {findPreviewFormat, isTextFormat, type PreviewFormat} from './formats.ts';
import {MAX_TEXT_PREVIEW_SIZE_BYTES} from './limits.ts';
import {toReadyPreviewColumns, type PreviewFile} from './previewColumns.ts';
import {TEXT_MIME_TYPE} from './renditions.ts';

/** Returns the original as its own preview, unless it needs a rendition. */
function findDirectPreview(format: PreviewFormat, version: DocumentVersionRow): PreviewFile | undefined {
  if (format.category === 'pdf') {
    return {...version, mimeType: 'application/pdf'};
  }
  if (isTextFormat(format) && version.sizeBytes <= MAX_TEXT_PREVIEW_SIZE_BYTES) {
    return {...version, mimeType: TEXT_MIME_TYPE};
  }
  return undefined;
}

/** Gives a new `version`, inserted with previewStatus `pending`, its preview. Call it in the inserting transaction. */
export async function schedulePreview(
  {db}: Pick<Dependencies, 'db'>,
  version: DocumentVersionRow,
  documentName: string,
): Promise<void> {
  if (version.number > 1) {
    await db.delete(documentTexts).where(eq(documentTexts.documentId, version.documentId));
  }
  const payload = {versionId: version.id, extension: getExtension(documentName)};
  const isThisVersion = eq(documentVersions.id, version.id);
  const format = findPreviewFormat(payload.extension);
  if (!format) {
    await db.update(documentVersions).set({previewStatus: 'unsupported'}).where(isThisVersion);
    return;
  }
  const directPreview = findDirectPreview(format, version);
  if (directPreview) {
    await db.update(documentVersions).set(toReadyPreviewColumns(format, directPreview)).where(isThisVersion);
  }
  await enqueueJob({db}, directPreview ? extractTextJob : convertPreviewJob, payload);
}
