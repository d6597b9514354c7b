import { describe, expect, it } from 'vitest';
import { createOrganisation, createUser } from '../support/factories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('HTTP errors', () => {
  it('answers an unknown path with a not_found problem', async () => {
    const response = await server.createClient().get('/unknown');

    expect(response.type).toBe('application/problem+json');
    expect(response.body).toMatchObject({ status: 404, code: 'not_found' });
  });

  it('names the missing content type', async () => {
    const response = await server.createClient().post('/auth/login').type('form').send('{}');

    expect(response.body.detail).toContain('Content-Type: application/json');
  });

  it('answers malformed JSON with an invalid_request problem', async () => {
    const response = await server.createClient().post('/auth/login').type('json').send('{"email"');

    expect(response.body).toMatchObject({ status: 400, code: 'invalid_request' });
  });
});

describe('a successful reply', () => {
  it('forbids caching', async () => {
    const user = await createUser(server, await createOrganisation(server));

    const { headers } = await server.sendAs(user, 'get', '/sensors/status');

    expect(headers['cache-control']).toBe('no-store');
  });
});
