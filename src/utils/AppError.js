/** An error with a stable `code`, which `describeError` translates for users. */
export class AppError extends Error {
  /**
   * `status` is the HTTP status if the Kitproof server returned the error.
   * `retryAfter` is that response's Retry-After header.
   */
  constructor(
    code,
    message,
    {status = null, fieldErrors = {}, retryAfter} = {},
  ) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors;
    this.retryAfter = retryAfter;
  }
}

export const throwStorageError = error => {
  throw new AppError('storage_failed', error.message);
};
