/** Paths are absolute and decoded, without a `file://` prefix. */
export interface FileStore {
  /** Private and excluded from backups. It moves when the app is updated, so persist paths relative to it. */
  persistentDirectory: string;
  /** Private, in the cache directory. The share sheet can read it, and the picker copies files into it. */
  temporaryDirectory: string;
  /** Creates missing parents too. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  /** Returns entry names, or an empty array when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  getSizeBytes(path: string): Promise<number>;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readBytes(path: string, offset: number, byteCount: number): Promise<Uint8Array>;
  /** Creates the file when it does not exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  readText(path: string): Promise<string>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file, or a directory with its contents. A missing path is not an error. */
  removePath(path: string): Promise<void>;
  /** Returns the lower-case hexadecimal digest. */
  computeSha256(path: string): Promise<string>;
  /** Returns a URI that the `Image` component can load. */
  getImageUri(path: string): Promise<string>;
}

export interface LocalFile {
  path: string;
  name: string;
  mimeType: string;
}

/** A copy in `temporaryDirectory`, which the caller moves or removes. */
export interface PickedFile extends LocalFile {
  sizeBytes: number;
}

export type FileSource = 'file' | 'photo' | 'camera';

export type PickResult =
  {status: 'picked'; file: PickedFile} | {status: 'cancelled' | 'permission_denied' | 'camera_unavailable'};

export interface FilePicker {
  pickFile(source: FileSource): Promise<PickResult>;
  /** Opens the system's save dialog. Resolves with false when the user cancels it. */
  saveFile(file: LocalFile): Promise<boolean>;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, also after a cancellation. */
  shareFile(file: LocalFile): Promise<void>;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (transferredBytes: number, totalBytes: number) => void;
}

export interface UploadRequest extends TransferRequest {
  /** Multipart fields, sent before the part named `file`. */
  fields: Record<string, string>;
  filePath: string;
}

export interface DownloadRequest extends TransferRequest {
  destinationPath: string;
}

/** Both calls resolve for every HTTP status, and reject on a transport error or when `signal` aborts. */
export interface FileTransfer {
  uploadFromPath(request: UploadRequest): Promise<{status: number; body: string}>;
  /** Writes the response body to `destinationPath` whatever the status. */
  downloadToPath(request: DownloadRequest): Promise<{status: number}>;
}
