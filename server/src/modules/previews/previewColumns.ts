import type {DocumentVersionRow} from '../../db/schema/documents.ts';
import type {StoredFile} from '../../storage/fileStorage.ts';
import {PREVIEW_KIND_BY_CATEGORY, type PreviewFormat} from './formats.ts';

export interface PreviewFile extends StoredFile {
  mimeType: string;
}

export type PreviewColumns = Partial<DocumentVersionRow> & Pick<DocumentVersionRow, 'previewStatus'>;

export function toReadyPreviewColumns(format: PreviewFormat, file: PreviewFile): PreviewColumns {
  return {
    previewStatus: 'ready',
    previewKind: PREVIEW_KIND_BY_CATEGORY[format.category],
    previewKey: file.storageKey,
    previewSizeBytes: file.sizeBytes,
    previewSha256: file.sha256,
    previewMimeType: file.mimeType,
  };
}
