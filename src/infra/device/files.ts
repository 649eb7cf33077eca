/** All paths are absolute and decoded, with `/` separators and no `file://` scheme. */
export interface FileSystem {
  /**
   * Persistent, app-private directory that is excluded from backups. Its location can change
   * between launches, so persist only paths relative to it.
   */
  dataDirectory: string;
  /** App-private directory that the operating system may purge. */
  cacheDirectory: string;
  /** Resolves to null when no file exists at `path`. */
  getFileSize(path: string): Promise<number | null>;
  /** Resolves to the lowercase hexadecimal digest. */
  computeSha256(path: string): Promise<string>;
  /** Reads at most the first `byteCount` bytes. */
  readHeader(path: string, byteCount: number): Promise<Uint8Array>;
  /** Decodes the file as UTF-8. */
  readText(path: string): Promise<string>;
  /** Encodes `text` as UTF-8 and replaces an existing file. The parent directory must exist. */
  writeText(path: string, text: string): Promise<void>;
  /** Creates missing parent directories, and succeeds when the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Resolves to the entry names; empty when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Creates the parent directory of `targetPath` and replaces an existing file. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Creates the parent directory of `targetPath` and replaces an existing file. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file, or a directory recursively. Succeeds when `path` does not exist. */
  removePath(path: string): Promise<void>;
  /** Resolves to a URI from which an image component can load the file. */
  getFileUri(path: string): Promise<string>;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** Aborting cancels the transfer and rejects its promise. Transfers have no timeout of their own. */
  signal: AbortSignal;
  onProgress: (transferredBytes: number) => void;
}

interface DownloadRequest extends TransferRequest {
  /** The parent directory must exist. */
  targetPath: string;
}

export interface UploadRequest extends TransferRequest {
  fields: Record<string, string>;
  /** Sent as the multipart part named `file`. */
  file?: {path: string; mime: string};
}

/** Both methods resolve for every HTTP status and reject on a network failure. */
export interface FileTransfers {
  /** Writes the response body to `targetPath`, even an error body or a truncated one. */
  downloadFile(request: DownloadRequest): Promise<{status: number; etag: string | undefined}>;
  /** Sends a multipart POST. */
  uploadFile(request: UploadRequest): Promise<{status: number; body: string}>;
}
