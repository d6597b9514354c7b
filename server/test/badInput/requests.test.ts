import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { useTestServer } from '../support/testServer.js';
import { expectDocumentedReply, listErrorFields, useApiFixture } from './apiFixture.js';
import { createRunParameters, DEEPLY_NESTED_JSON } from './oddValues.js';
import { OPERATIONS } from './openApi.js';

const server = useTestServer();
const { createValidFields, sendRequest } = useApiFixture(server);

const MALFORMED_BODIES: { name: string; body?: string; headers?: Record<string, string> }[] = [
  { name: 'cut JSON', body: '{"a":' },
  { name: 'null', body: 'null' },
  { name: 'a NUL character', body: '\0' },
  { name: 'deeply nested arrays', body: DEEPLY_NESTED_JSON },
  { name: 'the type text/plain', headers: { 'content-type': 'text/plain' } },
  { name: 'a form type', headers: { 'content-type': 'application/x-www-form-urlencoded' } },
  { name: 'an invalid type', headers: { 'content-type': ';;/' } },
  { name: 'an unknown charset', headers: { 'content-type': 'application/json; charset=x' } },
  { name: 'an unknown encoding', headers: { 'content-encoding': 'x' } },
  { name: 'invalid gzip', headers: { 'content-encoding': 'gzip' } },
];

describe.each(OPERATIONS.filter(({ hasBody }) => hasBody))('$method $path', operation => {
  it.each(MALFORMED_BODIES)('refuses $name, and names the body', async replacements => {
    const reply = await sendRequest(operation, await createValidFields(operation), replacements);
    expectDocumentedReply(operation, reply);
    expect(listErrorFields(reply)).toEqual(['body']);
  });

  it('refuses a body over 1 MB with 413, and states the limit', async () => {
    const fields = await createValidFields(operation);
    fields.body.padding = JSON.stringify('x'.repeat(2 ** 20));
    expect((await sendRequest(operation, fields)).body).toMatchObject({
      status: 413,
      errors: [{ field: 'body', message: expect.stringContaining('1048576') }],
    });
  });

  it('names a required field that is missing', async () => {
    const reply = await sendRequest(operation, await createValidFields(operation), { body: '{}' });
    expect(listErrorFields(reply)[0]).toBeOneOf(operation.fields.map(field => field.name));
  });
});

describe('the Authorization header', () => {
  const encodeJson = (json: string) => Buffer.from(json).toString('base64url');
  const tokenArbitrary = fc.oneof(
    fc.string(),
    fc.json().map(json => `${encodeJson('{"alg":"HS256"}')}.${encodeJson(json)}.AAAA`),
    fc.json().map(json => `${encodeJson(json)}.${encodeJson('{}')}.`)
  );

  it.each(OPERATIONS.filter(({ authentication }) => authentication))(
    'gets 401 from $method $path when it is malformed',
    async operation => {
      const fields = await createValidFields(operation);
      const property = fc.asyncProperty(tokenArbitrary, async token => {
        const headers = { authorization: `Bearer ${token}` };
        expect((await sendRequest(operation, fields, { headers })).status).toBe(401);
      });
      await fc.assert(property, createRunParameters());
    }
  );
});

describe('a URL over 16 kB', () => {
  it('gets 431', async () => {
    expect((await fetch(`${server.url}/alerts?page=${'1'.repeat(2 ** 14)}`)).status).toBe(431);
  });
});
