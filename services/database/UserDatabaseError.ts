export type UserDatabaseErrorCode =
  /** A later version of the app wrote the database. It is left as it is. */
  | 'newerVersion'
  /** `setAsideUserDatabase` lets the app start again with an empty database. */
  | 'damaged';

export class UserDatabaseError extends Error {
  readonly code: UserDatabaseErrorCode;

  constructor(code: UserDatabaseErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'UserDatabaseError';
    this.code = code;
  }
}
