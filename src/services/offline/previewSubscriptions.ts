import type {FileStore} from '../../types/nativeFiles';
import type {Unsubscribe} from '../../types/nativeServices';
import type {VersionFile} from '../../utils/versionFiles';
import type {PreviewFile, PreviewLoader, PreviewMode} from './previewLoader';

export interface PreviewState {
  file?: PreviewFile;
  error?: unknown;
  downloadedFraction?: number;
}

type PreviewListener = (state: PreviewState) => void;

interface SharedPreview {
  state: PreviewState;
  listeners: Set<PreviewListener>;
  dispose(): Promise<void>;
}

export interface PreviewSubscriptions {
  /** Subscribers to one version share a plaintext file, which is removed when the last of them unsubscribes. */
  subscribeToPreview(version: VersionFile, mode: PreviewMode, listener: PreviewListener): Unsubscribe;
}

/** A failure and a fallback to an older copy are not shared, so that the next subscriber tries the server again. */
function isReusable({state: {error, file}}: SharedPreview, version: VersionFile): boolean {
  return !error && (!file || file.version.id === version.id);
}

export function createPreviewSubscriptions(fileStore: FileStore, loadPreview: PreviewLoader): PreviewSubscriptions {
  const previewsByKey = new Map<string, SharedPreview>();

  function createSharedPreview(version: VersionFile, mode: PreviewMode): SharedPreview {
    const controller = new AbortController();
    const preview: SharedPreview = {state: {}, listeners: new Set(), dispose: disposePreview};

    function publishState(state: PreviewState): void {
      preview.state = state;
      preview.listeners.forEach(listener => listener(state));
    }

    const pendingLoad = loadPreview({
      version,
      mode,
      signal: controller.signal,
      onProgress: downloadedFraction => publishState({downloadedFraction}),
    }).then(
      file => publishState({file}),
      error => publishState({error}),
    );

    async function disposePreview(): Promise<void> {
      controller.abort();
      await pendingLoad;
      if (preview.state.file) {
        await fileStore.removePath(preview.state.file.path);
      }
    }

    return preview;
  }

  return {
    subscribeToPreview(version, mode, listener) {
      const key = `${mode}:${version.id}`;
      const openPreview = previewsByKey.get(key);
      const preview =
        openPreview && isReusable(openPreview, version) ? openPreview : createSharedPreview(version, mode);
      previewsByKey.set(key, preview);
      preview.listeners.add(listener);
      listener(preview.state);

      return () => {
        preview.listeners.delete(listener);
        if (preview.listeners.size > 0) {
          return;
        }
        if (previewsByKey.get(key) === preview) {
          previewsByKey.delete(key);
        }
        void preview.dispose();
      };
    },
  };
}
