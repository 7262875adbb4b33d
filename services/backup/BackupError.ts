export type BackupErrorCode = 'notBackup' | 'newerVersion' | 'damaged' | 'tooLarge' | 'unreadable';

/** A backup that cannot be imported. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    message: string
  ) {
    super(message);
  }
}
