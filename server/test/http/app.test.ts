import { describe, expect, it } from 'vitest';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('HTTP errors', () => {
  it('answers an unknown path with a not_found problem', async () => {
    const response = await server.createClient().get('/unknown');

    expect(response.type).toBe('application/problem+json');
    expect(response.body).toMatchObject({ status: 404, code: 'not_found' });
  });

  it('answers malformed JSON with an invalid_request problem', async () => {
    const response = await server.createClient().post('/auth/login').type('json').send('{"email"');

    expect(response.body).toMatchObject({ status: 400, code: 'invalid_request' });
  });
});
