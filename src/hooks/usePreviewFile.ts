import {useEffect, useState} from 'react';
import {useAppServices} from './useAppServices';

interface PreviewFile {
  path?: string;
  error?: unknown;
  retryDownload(): void;
}

/** Downloads a version's preview to a temporary file, which exists for as long as the component is mounted. */
export function usePreviewFile(versionId: string, expectedSha256: string): PreviewFile {
  const {transfers, localFiles, nativeServices} = useAppServices();
  const [result, setResult] = useState<Omit<PreviewFile, 'retryDownload'>>({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const path = localFiles.createTemporaryPath();
    setResult({});
    const download = transfers
      .downloadToPath({
        urlPath: `/versions/${versionId}/preview`,
        destinationPath: path,
        expectedSha256,
        signal: controller.signal,
      })
      .then(
        () => ({path}),
        error => ({error}),
      )
      .then(downloadResult => !controller.signal.aborted && setResult(downloadResult));
    return () => {
      controller.abort();
      void download.then(() => nativeServices.fileStore.removePath(path));
    };
  }, [versionId, expectedSha256, attemptCount, transfers, localFiles, nativeServices]);

  return {...result, retryDownload: () => setAttemptCount(attemptCount + 1)};
}
