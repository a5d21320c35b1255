const UNDEFINED_TABLE_CODE = '42P01';

/** The database cannot serve queries now. The message omits the driver's, which has addresses. */
export class DatabaseUnavailableError extends Error {
  name = 'DatabaseUnavailableError';

  constructor(cause) {
    super(
      cause.code === UNDEFINED_TABLE_CODE
        ? 'the database at DATABASE_URL is not migrated: run "npm run migrate"'
        : `the database at DATABASE_URL is unavailable (${cause.code ?? 'no response'})`,
      { cause },
    );
    this.code = cause.code;
  }
}
