/** Keyed by the API's problem codes and the client's own error codes. */
export const enErrors = {
  network_error: 'No connection',
  timeout: 'The server is taking too long to answer.',
  unexpected_error: 'Something went wrong. Please try again.',
  invalid_request: 'The server did not accept these details. Check them and try again.',
  invalid_credentials: 'Wrong e-mail or password.',
  invalid_token: 'Your session has ended. Please sign in again.',
  account_disabled: 'This account is disabled. Contact your administrator.',
  forbidden: 'Your account is not allowed to do this.',
  not_found: 'Not available',
  duplicate_id: 'This has already been saved.',
  sensor_not_normal: 'The sensor is not back to normal yet.',
  payload_too_large: 'This is too large to send.',
  too_many_readings: 'This period has too many readings. Choose a shorter one.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  internal_error: 'The server had a problem. Please try again.',
  service_unavailable: 'The server is unavailable right now. Try again shortly.',
} as const;
