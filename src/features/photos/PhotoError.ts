export type PhotoFailureReason = 'unreadable' | 'unsupportedFormat' | 'tooLarge' | 'diskFull';

/** A picked file that cannot become a stored photo. */
export class PhotoError extends Error {
  constructor(
    readonly reason: PhotoFailureReason,
    message: string,
  ) {
    super(message);
    this.name = 'PhotoError';
  }
}
