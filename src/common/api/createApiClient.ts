import type { HttpTransport } from '../services/HttpTransport';
import type { ApiClient, HttpMethod, PlainRequest } from './ApiClient';
import { toApiError } from './ApiError';
import { sendHttpRequest } from './sendHttpRequest';

export interface TokenCallbacks {
  getAccessToken(): string;
  /** Resolves once `getAccessToken` returns a new token. */
  refreshTokens(): Promise<void>;
}

function createTypedClient(send: ApiClient['send']): ApiClient {
  const bindMethod = (method: HttpMethod) => (route: string, request?: object) =>
    send({ ...request, method, route });
  // The generated types describe the responses; they are not validated at run time.
  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    delete: bindMethod('delete'),
    send,
  } as ApiClient;
}

/** A client for the routes that need no token. */
export function createPublicApiClient(transport: HttpTransport): ApiClient {
  return createTypedClient(request => sendHttpRequest(transport, request));
}

/** A client that answers a 401 with one token refresh, shared by concurrent requests, and one retry. */
export function createAuthenticatedApiClient(
  transport: HttpTransport,
  { getAccessToken, refreshTokens }: TokenCallbacks
): ApiClient {
  let pendingRefresh: Promise<void> | null = null;

  function refreshOnce(): Promise<void> {
    pendingRefresh ??= refreshTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  async function sendWithRefresh(request: PlainRequest): Promise<unknown> {
    const accessToken = getAccessToken();
    try {
      return await sendHttpRequest(transport, request, accessToken);
    } catch (error) {
      // For a disabled account the refresh fails too, which ends the session.
      const { status, code } = toApiError(error);
      if (status !== 401 && code !== 'account_disabled') throw error;
      if (accessToken === getAccessToken()) await refreshOnce();
      return sendHttpRequest(transport, request, getAccessToken());
    }
  }

  return createTypedClient(sendWithRefresh);
}
