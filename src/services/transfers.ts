import {ApiError} from '../api/ApiError';
import {getDeviceTimeZone, getServerUrl, sendAuthorised} from '../api/client';
import {parseErrorResponse} from '../api/errorResponse';
import type {TransferRequest} from '../types/nativeFiles';
import type {NativeServices} from '../types/nativeServices';

const STALL_TIMEOUT_MS = 30_000;

interface TransferOptions {
  /** The API path, such as `/documents`. */
  urlPath: string;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

interface UploadOptions extends TransferOptions {
  fields: Record<string, string | number | boolean | undefined>;
  filePath: string;
}

interface DownloadOptions extends TransferOptions {
  destinationPath: string;
  expectedSha256?: string;
}

export interface Transfers {
  uploadFromPath<Result>(options: UploadOptions): Promise<Result>;
  /** Leaves nothing at `destinationPath` unless the whole file arrived. */
  downloadToPath(options: DownloadOptions): Promise<void>;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError('network_error', 'response body is not JSON');
  }
}

/** Runs `transfer` until it ends, is cancelled or makes no progress for 30 s. */
async function runTransfer<Result>(
  {urlPath, signal, onProgress}: TransferOptions,
  accessToken: string,
  transfer: (request: TransferRequest) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const cancelTransfer = (): void => controller.abort();
  let stallTimer = setTimeout(cancelTransfer, signal?.aborted ? 0 : STALL_TIMEOUT_MS);
  let hasEnded = false;
  signal?.addEventListener('abort', cancelTransfer);
  try {
    return await transfer({
      url: getServerUrl() + urlPath,
      headers: {Authorization: `Bearer ${accessToken}`, 'X-Time-Zone': getDeviceTimeZone()},
      signal: controller.signal,
      onProgress(transferredBytes, totalBytes) {
        // A native progress event can arrive after the transfer's end, and must not restart the timer.
        if (hasEnded || controller.signal.aborted) {
          return;
        }
        clearTimeout(stallTimer);
        stallTimer = setTimeout(cancelTransfer, STALL_TIMEOUT_MS);
        onProgress?.(totalBytes > 0 ? transferredBytes / totalBytes : 0);
      },
    });
  } catch (error) {
    if (signal?.aborted) {
      throw new ApiError('cancelled', `transfer of ${urlPath} was cancelled`);
    }
    throw new ApiError(
      controller.signal.aborted ? 'timeout' : 'network_error',
      `transfer of ${urlPath} failed: ${String(error)}`,
    );
  } finally {
    hasEnded = true;
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', cancelTransfer);
  }
}

function toTextFields(fields: UploadOptions['fields']): Record<string, string> {
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries.map(([name, value]) => [name, String(value)]));
}

export function createTransfers({fileTransfer, fileStore}: NativeServices): Transfers {
  async function sendUpload<Result>(options: UploadOptions, accessToken: string): Promise<Result> {
    const {status, body} = await runTransfer(options, accessToken, request =>
      fileTransfer.uploadFromPath({...request, fields: toTextFields(options.fields), filePath: options.filePath}),
    );
    if (status >= 300) {
      throw parseErrorResponse(parseJson(body));
    }
    return parseJson(body) as Result;
  }

  async function sendDownload(options: DownloadOptions, accessToken: string): Promise<void> {
    const {destinationPath, expectedSha256} = options;
    try {
      const {status} = await runTransfer(options, accessToken, request =>
        fileTransfer.downloadToPath({...request, destinationPath}),
      );
      if (status !== 200) {
        throw parseErrorResponse(parseJson(await fileStore.readText(destinationPath)));
      }
      if (expectedSha256 && (await fileStore.computeSha256(destinationPath)) !== expectedSha256) {
        throw new ApiError('network_error', `download of ${options.urlPath} does not match expectedSha256`);
      }
    } catch (error) {
      await fileStore.removePath(destinationPath);
      throw error;
    }
  }

  return {
    uploadFromPath: options => sendAuthorised(accessToken => sendUpload(options, accessToken)),
    downloadToPath: options => sendAuthorised(accessToken => sendDownload(options, accessToken)),
  };
}
