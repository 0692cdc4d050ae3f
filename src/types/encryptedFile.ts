/** Holds the file's own key, so it belongs in an encrypted store. */
export interface EncryptedFile {
  /** Relative to the persistent directory, which moves when the app is updated. */
  relativePath: string;
  keyHex: string;
  chunkCount: number;
}
