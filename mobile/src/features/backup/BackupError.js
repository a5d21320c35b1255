/** A refusal. `reason` is a key of the `backup.error` translations. */
export class BackupError extends Error {
  constructor(reason, message, options) {
    super(message, options);
    this.name = 'BackupError';
    this.reason = reason;
  }
}
