import {eq} from 'drizzle-orm';
import type {Dependencies} from '../../context.ts';
import {documentVersions, type DocumentVersionRow} from '../../db/schema/documents.ts';
import {getExtension} from '../documents/names.ts';

const PREVIEW_KINDS = new Map<string, 'pdf' | 'image'>([
  ['pdf', 'pdf'],
  ['png', 'image'],
  ['jpg', 'image'],
  ['jpeg', 'image'],
]);

/** Gives a new `version`, inserted with previewStatus `pending`, its preview. Call it in the inserting transaction. */
export async function schedulePreview(
  {db}: Dependencies,
  version: DocumentVersionRow,
  documentName: string,
): Promise<void> {
  const previewKind = PREVIEW_KINDS.get(getExtension(documentName));
  const preview: Partial<DocumentVersionRow> = previewKind
    ? {
        previewStatus: 'ready',
        previewKind,
        previewKey: version.storageKey,
        previewSizeBytes: version.sizeBytes,
        previewSha256: version.sha256,
        previewMimeType: version.mimeType,
      }
    : {previewStatus: 'unsupported'};
  await db.update(documentVersions).set(preview).where(eq(documentVersions.id, version.id));
}
