/** `path` is a temporary copy that the caller deletes. */
export type DocumentPickResult =
  { status: 'picked'; path: string; fileName: string } | { status: 'cancelled' | 'tooLarge' | 'failed' };

export interface DocumentPicker {
  /** Offers every file type. A file that the system reports as over `maxByteCount` is not copied. */
  pickDocument(maxByteCount: number): Promise<DocumentPickResult>;
}
