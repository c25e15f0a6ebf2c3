export type BackupFailure = 'foreign' | 'damaged' | 'newerVersion' | 'tooLarge' | 'noSpace' | 'cancelled';

/** An expected failure of a backup or a restore. Any other error is a failed file operation. */
export class BackupError extends Error {
  constructor(
    readonly failure: BackupFailure,
    message: string,
  ) {
    super(message);
    this.name = 'BackupError';
  }
}
