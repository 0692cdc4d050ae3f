import {
  appendFile,
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  hash,
  mkdir,
  moveFile,
  read,
  readdir,
  readFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';
import type {FileStore} from '../types/nativeFiles';
import {getParentDirectory, toFileUri} from './fileUris';

const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/temporary`;

/** On Android the upload library and the image picker leave plaintext copies directly in the cache directory. */
const LIBRARY_COPY_PATTERN = /^(rnfb-form-tmp|rn_image_picker_lib_temp_)/;

function createDirectory(path: string): Promise<void> {
  return mkdir(path, {NSURLIsExcludedFromBackupKey: true});
}

async function listDirectory(path: string): Promise<string[]> {
  return (await exists(path)) ? readdir(path) : [];
}

async function getSizeBytes(path: string): Promise<number> {
  return (await stat(path)).size;
}

async function removeIfPresent(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    // Android gives a missing path no error code of its own.
    if (await exists(path)) {
      throw error;
    }
  }
}

async function removeLibraryCopies(): Promise<void> {
  const fileNames = (await listDirectory(CachesDirectoryPath)).filter(name => LIBRARY_COPY_PATTERN.test(name));
  await Promise.all(fileNames.map(fileName => removeIfPresent(`${CachesDirectoryPath}/${fileName}`)));
}

// Each write creates its directory, because the OS may empty the cache directory while the app is running.
export const fileStore: FileStore = {
  persistentDirectory: `${DocumentDirectoryPath}/persistent`,
  temporaryDirectory: TEMPORARY_DIRECTORY,
  createDirectory,
  listDirectory,
  getSizeBytes,
  readText: path => readFile(path, 'utf8'),
  computeSha256: path => hash(path, 'sha256'),
  getImageUri: async path => toFileUri(path),

  async readBytes(path, offset, byteCount) {
    // Android does not handle a read at the end of the file, and iOS takes a length of 0 as the whole file.
    const length = Math.min(byteCount, (await getSizeBytes(path)) - offset);
    return length > 0 ? toByteArray(await read(path, length, offset, 'base64')) : new Uint8Array();
  },

  async appendBytes(path, bytes) {
    await createDirectory(getParentDirectory(path));
    await appendFile(path, fromByteArray(bytes), 'base64');
  },

  async moveFile(sourcePath, destinationPath) {
    await createDirectory(getParentDirectory(destinationPath));
    // iOS does not overwrite.
    await removeIfPresent(destinationPath);
    await moveFile(sourcePath, destinationPath);
  },

  async removePath(path) {
    await removeIfPresent(path);
    if (path === TEMPORARY_DIRECTORY) {
      await removeLibraryCopies();
    }
  },
};
