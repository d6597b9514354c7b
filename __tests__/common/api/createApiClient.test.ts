import axios, { type AxiosRequestConfig } from 'axios';
import MockAdapter from 'axios-mock-adapter';

import type { ApiClient } from '~/common/api/ApiClient';
import { createAuthenticatedApiClient } from '~/common/api/createApiClient';

const INVALID_TOKEN = { code: 'invalid_token', detail: 'The token has expired.' };

interface ClientFixture {
  api: ApiClient;
  server: MockAdapter;
  refreshTokens: jest.Mock<Promise<void>, []>;
}

function createClient(): ClientFixture {
  const server = new MockAdapter(axios.create());
  let accessToken = 'old';
  const refreshTokens = jest.fn(async () => {
    accessToken = 'new';
  });
  const api = createAuthenticatedApiClient(
    { baseUrl: 'https://api.example.com', adapter: server.adapter() },
    { getAccessToken: () => accessToken, refreshTokens }
  );
  return { api, server, refreshTokens };
}

function acceptNewToken({ headers }: AxiosRequestConfig): [number, object] {
  return headers?.Authorization === 'Bearer new' ? [200, { items: [] }] : [401, INVALID_TOKEN];
}

describe('requests', () => {
  it('resolves to the response body', async () => {
    const { api, server } = createClient();
    server.onGet('/overview').reply(200, { items: [] });
    await expect(api.get('/overview')).resolves.toEqual({ items: [] });
  });

  it('percent-encodes a path parameter', async () => {
    const { api, server } = createClient();
    server.onGet().reply(200);
    await api.get('/subscriptions/{id}', { path: { id: '../a?b' } });
    expect(server.history.get[0]?.url).toBe('/subscriptions/..%2Fa%3Fb');
  });

  it('serialises an array as repeated query parameters', async () => {
    const { api, server } = createClient();
    server.onGet().reply(200);
    await api.send({ method: 'get', route: '/alerts', query: { id: [1, 2] } });
    expect(axios.getUri(server.history.get[0])).toBe('https://api.example.com/alerts?id=1&id=2');
  });

  it('omits an undefined query parameter', async () => {
    const { api, server } = createClient();
    server.onGet().reply(200);
    await api.send({ method: 'get', route: '/alerts', query: { page: undefined } });
    expect(axios.getUri(server.history.get[0])).toBe('https://api.example.com/alerts');
  });

  it('sets a timeout of 15 s', async () => {
    const { api, server } = createClient();
    server.onGet().reply(200);
    await api.get('/overview');
    expect(server.history.get[0]?.timeout).toBe(15_000);
  });
});

describe('errors', () => {
  it('rejects with a plain object that has the problem code', async () => {
    const { api, server } = createClient();
    server.onGet().reply(404, { code: 'not_found', detail: 'No such sensor.' });
    await expect(api.get('/overview')).rejects.toStrictEqual({
      name: 'ApiError',
      code: 'not_found',
      status: 404,
      message: 'No such sensor.',
    });
  });

  it('reports an unreachable server as network_error', async () => {
    const { api, server } = createClient();
    server.onGet().networkError();
    await expect(api.get('/overview')).rejects.toMatchObject({ code: 'network_error' });
  });

  it('reports a slow server as timeout', async () => {
    const { api, server } = createClient();
    server.onGet().timeout();
    await expect(api.get('/overview')).rejects.toMatchObject({ code: 'timeout', status: null });
  });

  it("reports a proxy's error page as unexpected_error", async () => {
    const { api, server } = createClient();
    server.onGet().reply(502, '<h1>Bad Gateway</h1>');
    await expect(api.get('/overview')).rejects.toMatchObject({ code: 'unexpected_error' });
  });

  it("reports a captive portal's 200 as network_error", async () => {
    const { api, server } = createClient();
    server.onGet().reply(200, '<h1>Guest Wi-Fi</h1>', { 'content-type': 'text/html' });
    await expect(api.get('/overview')).rejects.toMatchObject({ code: 'network_error' });
  });
});

describe('token refresh', () => {
  it('retries a 401 with the refreshed token', async () => {
    const { api, server } = createClient();
    server.onGet().reply(acceptNewToken);
    await expect(api.get('/overview')).resolves.toEqual({ items: [] });
  });

  it('refreshes once for concurrent requests', async () => {
    const { api, server, refreshTokens } = createClient();
    server.onGet().reply(acceptNewToken);
    await Promise.all([api.get('/overview'), api.get('/subscriptions'), api.get('/overview')]);
    expect(refreshTokens).toHaveBeenCalledTimes(1);
  });

  it('does not refresh for a 401 that arrives after a completed refresh', async () => {
    const { api, server, refreshTokens } = createClient();
    server.onGet('/overview').reply(acceptNewToken);
    server.onGet('/subscriptions').reply(async config => {
      await api.get('/overview');
      return acceptNewToken(config);
    });
    await api.get('/subscriptions');
    expect(refreshTokens).toHaveBeenCalledTimes(1);
  });

  it('rejects when the retry is also a 401', async () => {
    const { api, server } = createClient();
    server.onGet().reply(401, INVALID_TOKEN);
    await expect(api.get('/overview')).rejects.toMatchObject({ status: 401 });
    expect(server.history.get).toHaveLength(2);
  });

  it('refreshes again after a failed refresh', async () => {
    const { api, server, refreshTokens } = createClient();
    server.onGet().reply(acceptNewToken);
    refreshTokens.mockRejectedValueOnce(new Error('offline'));
    await expect(api.get('/overview')).rejects.toThrow('offline');
    await expect(api.get('/overview')).resolves.toEqual({ items: [] });
  });

  it('does not refresh for a forbidden route', async () => {
    const { api, server, refreshTokens } = createClient();
    server.onGet().reply(403, { code: 'forbidden' });
    await expect(api.get('/overview')).rejects.toMatchObject({ code: 'forbidden' });
    expect(refreshTokens).not.toHaveBeenCalled();
  });
});
