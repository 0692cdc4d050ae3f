const MAX_FILE_NAME_SIZE_BYTES = 255;

function getUtf8SizeBytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '_').length;
}

/** Turns a document's name into one path segment that a file system accepts, and keeps its extension. */
export function toSafeFileName(name: string): string {
  const safeName = name.replace(/[/\\]|^\.+$/g, '_');
  const extension = /\.\w{1,16}$/.exec(safeName)?.[0] ?? '';
  const stemCharacters = Array.from(safeName.slice(0, safeName.length - extension.length));
  while (getUtf8SizeBytes(stemCharacters.join('') + extension) > MAX_FILE_NAME_SIZE_BYTES) {
    stemCharacters.pop();
  }
  return stemCharacters.join('') + extension;
}
