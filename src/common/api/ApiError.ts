/**
 * Why a request failed. It is a plain object, so it can be dispatched and stored.
 * `code` is the server's problem code, or one of CLIENT_ERROR_CODES.
 */
export interface ApiError {
  name: 'ApiError';
  code: string;
  /** The HTTP status, or null when no response arrived. */
  status: number | null;
  /** Technical detail for logs. Screens translate `code`. */
  message: string;
}

export const CLIENT_ERROR_CODES = {
  network: 'network_error',
  timeout: 'timeout',
  unexpected: 'unexpected_error',
} as const;

export function createApiError(code: string, status: number | null, message: string): ApiError {
  return { name: 'ApiError', code, status, message };
}

export function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === 'object' && error !== null && 'name' in error && error.name === 'ApiError'
  );
}

/** Converts any caught value. */
export function toApiError(error: unknown): ApiError {
  return isApiError(error)
    ? error
    : createApiError(CLIENT_ERROR_CODES.unexpected, null, String(error));
}

/** True when the server was unreachable or did not answer in time. */
export function isConnectionError({ code }: ApiError): boolean {
  return code === CLIENT_ERROR_CODES.network || code === CLIENT_ERROR_CODES.timeout;
}

/** True when the record does not exist or is outside the user's scope or role. */
export function isUnavailableError({ code }: ApiError): boolean {
  return code === 'not_found' || code === 'forbidden';
}
