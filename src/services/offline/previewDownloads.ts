import type {VersionFile} from '../../utils/versionFiles';
import type {CoreServices} from '../coreServices';

interface PreviewDownloadOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** iOS chooses a local file's decoder by its extension. */
export function getPreviewExtension({previewMimeType}: VersionFile): string | undefined {
  return /^(?:image|application)\/(\w+)$/.exec(previewMimeType ?? '')?.[1];
}

/** Resolves with a temporary path that holds the preview, checked against its hash. The caller removes the file. */
export async function downloadPreview(
  {localFiles, transfers}: CoreServices,
  version: VersionFile,
  options: PreviewDownloadOptions,
): Promise<string> {
  const destinationPath = localFiles.createTemporaryPath(getPreviewExtension(version));
  await transfers.downloadToPath({
    ...options,
    urlPath: `/versions/${version.id}/preview`,
    destinationPath,
    expectedSha256: version.previewSha256 ?? undefined,
  });
  return destinationPath;
}
