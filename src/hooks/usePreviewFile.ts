import {useEffect, useEffectEvent, useState} from 'react';
import {shallow} from 'zustand/shallow';
import type {PreviewMode} from '../services/offline/previewLoader';
import type {PreviewState} from '../services/offline/previewSubscriptions';
import {useConnectionStore} from '../stores/useConnectionStore';
import type {VersionFile} from '../utils/versionFiles';
import {useAppServices} from './useAppServices';

interface PreviewFileResult extends PreviewState {
  retryLoad(): void;
}

/** Loads a ready preview into a temporary file, which exists for as long as a component that shows it is mounted. */
export function usePreviewFile(version: VersionFile, mode: PreviewMode): PreviewFileResult {
  const {offlineFiles} = useAppServices();
  const [state, setState] = useState<PreviewState>({});
  const [attemptCount, setAttemptCount] = useState(0);
  const retryLoad = (): void => setAttemptCount(count => count + 1);

  const subscribeToPreview = useEffectEvent(() => offlineFiles.subscribeToPreview(version, mode, setState));
  useEffect(() => subscribeToPreview(), [version.id, mode, attemptCount]);

  // Back online, a failed load can succeed. Once offline, a stalled one can fall back to the offline copy.
  const retryUnfinishedLoad = useEffectEvent(() => !state.file && retryLoad());
  useEffect(
    () =>
      useConnectionStore.subscribe((connection, previousConnection) => {
        if (!shallow(connection, previousConnection) && !connection.isNetworkRefused) {
          retryUnfinishedLoad();
        }
      }),
    [],
  );

  return {...state, retryLoad};
}
