/** The database was written by a newer version of the app. */
export class NewerSchemaError extends Error {
  constructor(schemaVersion, supportedVersion) {
    super(`schemaVersion ${schemaVersion} exceeds supportedVersion ${supportedVersion}`);
    this.name = 'NewerSchemaError';
  }
}
