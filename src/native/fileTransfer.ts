import BlobUtil, {type FetchBlobResponse, type StatefulPromise} from 'react-native-blob-util';
import type {FileTransfer} from '../types/nativeFiles';

const CANCEL_RETRY_DELAY_MS = 3000;

async function runTask(
  signal: AbortSignal,
  startTask: () => StatefulPromise<FetchBlobResponse>,
): Promise<FetchBlobResponse> {
  if (signal.aborted) {
    throw new Error('signal was aborted before the transfer started');
  }
  const task = startTask();
  function cancelTask(): void {
    task.cancel();
    // The native side ignores a cancellation while it is still assembling a large request body.
    setTimeout(() => task.cancel(), CANCEL_RETRY_DELAY_MS);
  }
  signal.addEventListener('abort', cancelTask);
  const response = await task.finally(() => signal.removeEventListener('abort', cancelTask));
  // Android sends an upload's status in a separate event. Without it a refusal would pass for a success.
  if (!response.info().status) {
    throw new Error('transfer ended without an HTTP status');
  }
  return response;
}

export const fileTransfer: FileTransfer = {
  async uploadFromPath({url, headers, signal, onProgress, fields, filePath}) {
    // The library would send a missing file as an empty part.
    if (!(await BlobUtil.fs.exists(filePath))) {
      throw new Error(`filePath ${filePath} does not exist`);
    }
    const parts = [
      ...Object.entries(fields).map(([name, data]) => ({name, data})),
      // The library does not escape `filename`, so a document's name travels in `fields`.
      {name: 'file', filename: 'file', data: BlobUtil.wrap(filePath)},
    ];
    const response = await runTask(signal, () =>
      BlobUtil.config({}).fetch('POST', url, headers, parts).uploadProgress(onProgress),
    );
    return {status: response.info().status, body: await response.text()};
  },

  async downloadToPath({url, headers, signal, onProgress, destinationPath}) {
    const response = await runTask(signal, () =>
      BlobUtil.config({path: destinationPath}).fetch('GET', url, headers).progress(onProgress),
    );
    return {status: response.info().status};
  },
};
