const FILE_URI_PREFIX = 'file://';

export function toFileUri(path: string): string {
  return FILE_URI_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(FILE_URI_PREFIX, ''));
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}
