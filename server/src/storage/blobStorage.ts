/** Both offsets are inclusive, as in an HTTP `Range`. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface BlobEntry {
  key: string;
  modifiedAt: Date;
}

/** Stores opaque bytes. `FileStorage` encrypts them first. */
export interface BlobStorage {
  /** Resolves once the blob is durable. When it rejects, no blob is left under `key`. */
  writeBlob(key: string, content: AsyncIterable<Buffer>): Promise<void>;
  readBlob(key: string, range: ByteRange): AsyncIterable<Buffer>;
  /** A missing blob is not an error. */
  deleteBlob(key: string): Promise<void>;
  listBlobs(): AsyncIterable<BlobEntry>;
}
