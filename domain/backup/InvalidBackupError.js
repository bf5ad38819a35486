/** The file is not a restorable backup. `reason` is the cause in the user's words. */
export class InvalidBackupError extends Error {
  constructor(reason, options) {
    super(`Invalid backup file: ${reason}`, options);
    this.name = 'InvalidBackupError';
    this.reason = reason;
  }
}
