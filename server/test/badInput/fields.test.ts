import { unescape } from 'node:querystring';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { useTestServer } from '../support/testServer.js';
import {
  encodeValue,
  expectDocumentedReply,
  listErrorFields,
  useApiFixture,
} from './apiFixture.js';
import {
  createAllowedArbitrary,
  createRunParameters,
  encodeUrlValue,
  ODD_JSON_VALUES,
  ODD_URL_VALUES,
  PROPERTY_TEST_OPTIONS,
  textArbitrary,
} from './oddValues.js';
import { createValidator, OPERATIONS, type Field } from './openApi.js';

const server = useTestServer();
const { createValidFields, sendRequest } = useApiFixture(server);

/** A period that is reversed or too long is reported on its end, and an undecodable id on the path. */
function listErrorFieldNames({ name, location }: Field): string[] {
  if (location === 'path') return [name, 'path'];
  return name === 'from' ? [name, 'to', 'until'] : [name];
}

/** What the server may validate: it trims some texts, and converts a number in the query. */
function listDecodedValues({ location, schema }: Field, encodedValue: string): unknown[] {
  const value = location === 'body' ? JSON.parse(encodedValue) : unescape(encodedValue);
  if (typeof value !== 'string') return [value];
  return schema.type === 'integer' ? [Number(value)] : [value, value.trim()];
}

function createOddValueSource({ location }: Field) {
  if (location === 'body') return { examples: ODD_JSON_VALUES, arbitrary: fc.json() };
  // With these in its path, the request would go to another route.
  const isRouted = (value: string) => location === 'query' || !/^\.{0,2}$/.test(value);
  return {
    examples: ODD_URL_VALUES.filter(isRouted),
    arbitrary: textArbitrary.map(encodeUrlValue).filter(isRouted),
  };
}

describe.each(OPERATIONS)('$method $path', PROPERTY_TEST_OPTIONS, operation => {
  it('answers a valid request in the documented format', async () => {
    const reply = await sendRequest(operation, await createValidFields(operation));
    expect(reply.status).toBeLessThan(300);
    expectDocumentedReply(operation, reply);
  });

  it.each(operation.fields)('accepts an odd $name or refuses it by name', async field => {
    const { name, location } = field;
    const validator = createValidator(field.schema);
    const { examples, arbitrary } = createOddValueSource(field);

    const property = fc.asyncProperty(arbitrary, async encodedValue => {
      const fields = await createValidFields(operation);
      fields[location][name] = encodedValue;
      const reply = await sendRequest(operation, fields);
      expectDocumentedReply(operation, reply);
      const values = listDecodedValues(field, encodedValue);
      if (values.every(value => validator.safeParse(value).error)) expect(reply.status).toBe(400);
      if (reply.status !== 400) return;
      expect(listErrorFields(reply)[0]?.split('.')[0]).toBeOneOf(listErrorFieldNames(field));
    });
    await fc.assert(property, createRunParameters(examples));
  });

  it.each(operation.fields.filter(field => field.location === 'query'))(
    'refuses a repeated $name by name',
    async ({ name }) => {
      const fields = await createValidFields(operation);
      const value = fields.query[name] ?? '1';
      fields.query[name] = `${value}&${name}=${value}`;
      expect(listErrorFields(await sendRequest(operation, fields))).toContain(name);
    }
  );
});

describe('allowed values in any combination', PROPERTY_TEST_OPTIONS, () => {
  const operations = OPERATIONS.filter(({ fields }) => fields.some(createAllowedArbitrary));

  it.each(operations)('get a documented reply from $method $path', async operation => {
    const changes = operation.fields.flatMap(field => {
      const arbitrary = createAllowedArbitrary(field);
      return arbitrary ? [arbitrary.map(value => ({ ...field, value }))] : [];
    });
    const property = fc.asyncProperty(fc.tuple(...changes), async changedFields => {
      const fields = await createValidFields(operation);
      for (const { location, name, value } of changedFields) {
        fields[location][name] = encodeValue(location, value);
      }
      expectDocumentedReply(operation, await sendRequest(operation, fields));
    });
    await fc.assert(property, createRunParameters());
  });
});
