/** `path` is a temporary copy that the caller deletes. */
export type DocumentPickResult =
  { status: 'picked'; path: string; fileName: string } | { status: 'cancelled' | 'tooLarge' | 'failed' };

export interface DocumentPicker {
  /** Offers every file type. A file that the system reports as over `maxByteCount` is not copied. */
  pickDocument(maxByteCount: number): Promise<DocumentPickResult>;
  /**
   * Copies the file, under its own name, to a location that the owner picks. Unlike Android's share sheet,
   * this reports reliably whether the copy was made.
   */
  saveDocument(path: string, mimeType: string): Promise<'saved' | 'cancelled' | 'failed'>;
}
