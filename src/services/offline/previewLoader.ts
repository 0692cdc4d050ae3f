import {ApiError, hasErrorCode, isAccessRefusal} from '../../api/ApiError';
import {useConnectionStore} from '../../stores/useConnectionStore';
import {findOfflineItem, type OfflineItem} from '../../stores/useOfflineStore';
import type {VersionFile} from '../../utils/versionFiles';
import type {CoreServices} from '../coreServices';
import type {ImageCache} from './imageCache';
import {downloadPreview, getPreviewExtension} from './previewDownloads';
import {createViewRecorder} from './viewRecords';

/**
 * `exact` opens the given version only. `latest` falls back to an older offline copy when the server cannot supply it.
 * `inline` is for an image in a list, which is cached.
 */
export type PreviewMode = 'exact' | 'latest' | 'inline';

export interface PreviewRequest {
  version: VersionFile;
  mode: PreviewMode;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** A plaintext file, and the version that it shows. */
export interface PreviewFile {
  path: string;
  version: VersionFile;
}

export type PreviewLoader = (request: PreviewRequest) => Promise<PreviewFile>;

export function createPreviewLoader(coreServices: CoreServices, imageCache: ImageCache): PreviewLoader {
  const {localFiles, outbox} = coreServices;
  const recordView = createViewRecorder(outbox);

  async function loadOfflineCopy({file, version}: OfflineItem): Promise<PreviewFile> {
    recordView(version);
    return {path: await localFiles.decryptFile(file, getPreviewExtension(version)), version};
  }

  async function loadFromServer({version, signal, onProgress}: PreviewRequest): Promise<PreviewFile> {
    if (!useConnectionStore.getState().isOnline) {
      throw new ApiError('network_error', `version ${version.id} has no local copy and the server is unreachable`);
    }
    return {path: await downloadPreview(coreServices, version, {signal, onProgress}), version};
  }

  async function loadInlineImage(request: PreviewRequest): Promise<PreviewFile> {
    const {version} = request;
    const cachedFile = imageCache.findImage(version.id);
    if (cachedFile) {
      return {path: await localFiles.decryptFile(cachedFile, getPreviewExtension(version)), version};
    }
    const previewFile = await loadFromServer(request);
    await imageCache.addImage(version.id, previewFile.path);
    return previewFile;
  }

  return request => {
    if (request.mode === 'inline') {
      return loadInlineImage(request);
    }
    const item = findOfflineItem(request.version.documentId);
    if (item?.version.id === request.version.id) {
      return loadOfflineCopy(item).catch(() => loadFromServer(request));
    }
    return loadFromServer(request).catch(error => {
      if (item && request.mode === 'latest' && !isAccessRefusal(error) && !hasErrorCode(error, 'cancelled')) {
        return loadOfflineCopy(item);
      }
      throw error;
    });
  };
}
