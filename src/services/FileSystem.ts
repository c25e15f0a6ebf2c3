/**
 * Files by absolute path, without a URI scheme. Every operation rejects on failure.
 * No write is atomic, and no operation creates a parent directory.
 */
export interface FileSystem {
  /** Permanent storage. Its path can change between launches, so never store it. */
  readonly documentsDirectory: string;
  /** Storage that the system may clear at any time. */
  readonly cacheDirectory: string;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Reads from `start` up to, not including, `end`. Both must lie within the file. */
  readByteRange(path: string, start: number, end: number): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Appends to a file that exists. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** `destinationPath` must not exist. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** `destinationPath` must not exist. Atomic within one directory. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. Resolves if `path` does not exist. */
  deletePath(path: string): Promise<void>;
  /** Creates the directory and its parents. Resolves if it exists. */
  createDirectory(path: string): Promise<void>;
  /** Returns the names of the directory's entries. */
  listDirectory(path: string): Promise<string[]>;
  /** Returns the size in bytes, or null if the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Returns the SHA-256 in lower-case hexadecimal. */
  hashFile(path: string): Promise<string>;
  /** Returns a URI of an existing file for `<Image>` and `Skia.Data.fromURI`. */
  getFileUri(path: string): Promise<string>;
  getFreeByteCount(): Promise<number>;
}
