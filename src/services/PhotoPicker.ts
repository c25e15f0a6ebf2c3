/** A picked file is temporary and the caller deletes it. Its content may not match its extension. */
export type PhotoPickResult =
  { status: 'picked'; path: string } | { status: 'cancelled' | 'permissionDenied' | 'failed' };

export interface PhotoPicker {
  /** The picker scales down to `maxDimension` where it can. Only one call may be pending. */
  pickPhoto(maxDimension: number): Promise<PhotoPickResult>;
}
