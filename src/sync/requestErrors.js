const RETRYABLE_STATUSES = [401, 408, 429];
// The server accepts the same request once the user has changed their password.
const RETRYABLE_CODES = ['password_change_required'];

/** True if the server has rejected the request itself, so that repeating it cannot succeed. */
export const isRefusal = ({status, code}) =>
  status >= 400 &&
  status < 500 &&
  !RETRYABLE_STATUSES.includes(status) &&
  !RETRYABLE_CODES.includes(code);

/** True if every other request of the same user would fail now for the same reason. */
export const affectsAllRequests = ({status, code}) =>
  code === 'network_error' || status === 401 || status === 429;

/** True if the error lasts until its user signs in again or changes their password. */
export const isSessionError = ({status, code}) =>
  status === 401 || RETRYABLE_CODES.includes(code);
