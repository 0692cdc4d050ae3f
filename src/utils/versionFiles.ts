import type {Document, DocumentVersion} from '../api/generated';

type FileField = 'mimeType' | 'sizeBytes' | 'sha256';
type PreviewField = 'previewStatus' | 'previewKind' | 'previewSha256' | 'previewMimeType';

export type VersionDetails = Pick<DocumentVersion, 'id' | 'documentId' | 'number' | FileField | PreviewField>;

/** What is needed to preview or download one version of a document. */
export interface VersionFile extends VersionDetails {
  name: string;
}

/** Without `version`, describes the current version. */
export function toVersionFile(document: Document, version?: VersionDetails): VersionFile {
  if (version) {
    return {...version, name: document.name};
  }
  const {name, mimeType, sizeBytes, sha256, previewStatus, previewKind, previewSha256, previewMimeType} = document;
  return {
    id: document.currentVersionId,
    documentId: document.id,
    number: document.currentVersion,
    name,
    mimeType,
    sizeBytes,
    sha256,
    previewStatus,
    previewKind,
    previewSha256,
    previewMimeType,
  };
}

/** A text or table preview is the file itself, unless the file is so large that the server supplies only its start. */
export function isExcerpt({sha256, previewSha256}: VersionFile): boolean {
  return previewSha256 !== sha256;
}
