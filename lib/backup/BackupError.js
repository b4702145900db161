/**
 * @typedef {'notBackup' | 'newerVersion' | 'tooLarge' | 'wrongPassword' | 'truncated' | 'altered'
 *   | 'unsafePhotoName' | 'invalidContents'} BackupErrorCode
 */

/** A refusal of a backup file. Each code has its own text in the backup translations. */
export class BackupError extends Error {
  /** @param {BackupErrorCode} code */
  constructor(code, message, options) {
    super(message, options);
    this.name = 'BackupError';
    this.code = code;
  }
}
