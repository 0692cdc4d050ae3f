import {errorCodes, keepLocalCopy, pick, saveDocuments} from '@react-native-documents/picker';
import {MAX_FILE_SIZE_BYTES} from '../config/limits';
import type {LocalFile, PickResult} from '../types/nativeFiles';
import {getErrorCode} from './errorCode';
import {fileStore} from './fileStore';
import {getParentDirectory, toFilePath, toFileUri} from './fileUris';

function throwUnlessCancelled(error: unknown): [] {
  if (getErrorCode(error) !== errorCodes.OPERATION_CANCELED) {
    throw error;
  }
  return [];
}

/** Resolves with the size of the copy, in bytes. */
async function copyDocument(uri: string, destinationPath: string): Promise<number> {
  const [copy] = await keepLocalCopy({files: [{uri, fileName: 'document'}], destination: 'cachesDirectory'});
  if (copy.status === 'error') {
    throw new Error(`cannot copy the picked document: ${copy.copyError}`);
  }
  const copyPath = toFilePath(copy.localUri);
  await fileStore.moveFile(copyPath, destinationPath);
  // The library creates a directory for each call.
  await fileStore.removePath(getParentDirectory(copyPath));
  return fileStore.getSizeBytes(destinationPath);
}

/** Copies the picked document to `path`. */
export async function pickDocument(path: string): Promise<PickResult> {
  const [document] = await pick().catch(throwUnlessCancelled);
  if (!document) {
    return {status: 'cancelled'};
  }
  const {uri, name, type, size} = document;
  // The caller refuses a file over the limit by its size, and copying gigabytes first would delay that.
  const sizeBytes = size && size > MAX_FILE_SIZE_BYTES ? size : await copyDocument(uri, path);
  return {
    status: 'picked',
    file: {path, sizeBytes, name: name ?? 'Untitled', mimeType: type ?? 'application/octet-stream'},
  };
}

export async function saveDocument({path, name, mimeType}: LocalFile): Promise<boolean> {
  // iOS ignores `fileName` and takes the name from `path`.
  const options = {sourceUris: [toFileUri(path)], fileName: name, mimeType, copy: true};
  const [result] = await saveDocuments(options).catch(throwUnlessCancelled);
  if (result?.error) {
    throw new Error(`cannot save the document: ${result.error}`);
  }
  return result !== undefined;
}
