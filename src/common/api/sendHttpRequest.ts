import axios, { isAxiosError } from 'axios';

import type { HttpTransport } from '../services/HttpTransport';
import type { PlainRequest } from './ApiClient';
import { CLIENT_ERROR_CODES, createApiError, toApiError, type ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

function buildUrl({ route, path = {} }: PlainRequest): string {
  return Object.entries(path).reduce(
    (url, [name, value]) => url.replace(`{${name}}`, encodeURIComponent(value)),
    route
  );
}

function convertHttpError(error: unknown): ApiError {
  if (!isAxiosError<{ code?: string; detail?: string } | undefined>(error)) {
    return toApiError(error);
  }
  if (!error.response) {
    const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    const code = isTimeout ? CLIENT_ERROR_CODES.timeout : CLIENT_ERROR_CODES.network;
    return createApiError(code, null, error.message);
  }
  const { status, data } = error.response;
  return createApiError(
    data?.code ?? CLIENT_ERROR_CODES.unexpected,
    status,
    data?.detail ?? error.message
  );
}

/** Resolves to the response body, and rejects with an ApiError. */
export async function sendHttpRequest(
  transport: HttpTransport,
  request: PlainRequest,
  accessToken?: string
): Promise<unknown> {
  const response = await axios
    .request<unknown>({
      baseURL: transport.baseUrl,
      adapter: transport.adapter,
      timeout: REQUEST_TIMEOUT_MS,
      method: request.method,
      url: buildUrl(request),
      params: request.query,
      // Arrays are sent as `id=1&id=2`, the OpenAPI default.
      paramsSerializer: { indexes: null },
      data: request.body,
      headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
    })
    .catch(error => Promise.reject(convertHttpError(error)));

  // A Wi-Fi login page answers 200 with HTML, which must not count as the server's reply.
  if (String(response.headers['content-type']).includes('text/html')) {
    throw createApiError(CLIENT_ERROR_CODES.network, null, `${request.route} returned HTML`);
  }
  return response.data;
}
