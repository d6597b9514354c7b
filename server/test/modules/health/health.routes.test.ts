import { describe, expect, it } from 'vitest';
import { checkOffline } from '../../support/checkOffline.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

describe('GET /health', () => {
  it('succeeds while the offline check runs', async () => {
    await checkOffline(server);
    server.clock.advanceMinutes(1);

    expect((await server.createClient().get('/health')).body).toEqual({ status: 'ok' });
  });

  it('fails when the offline check has not run for more than 60 s', async () => {
    await checkOffline(server);
    server.clock.advanceMinutes(1.1);

    const { body } = await server.createClient().get('/health');

    expect(body).toMatchObject({ status: 503, detail: 'The offline check has stalled.' });
  });
});
