import { readFileSync } from 'node:fs';
import { z } from 'zod';

export type JsonSchema = z.core.JSONSchema.JSONSchema;
type Content = Record<string, { schema: JsonSchema }>;

interface OperationObject {
  operationId: string;
  security: Record<string, unknown>[];
  parameters?: { name: string; in: 'path' | 'query'; schema: JsonSchema }[];
  requestBody?: { content: Content };
  responses: Record<string, { content?: Content }>;
}

export interface Field {
  name: string;
  location: 'path' | 'query' | 'body';
  schema: JsonSchema;
}

// zod resolves references only under $defs.
const document: {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, JsonSchema> };
} = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8').replaceAll(
    '#/components/schemas/',
    '#/$defs/'
  )
);

function resolveReference(schema: JsonSchema): JsonSchema {
  return document.components.schemas[schema.$ref?.replace('#/$defs/', '') ?? ''] ?? schema;
}

export function createValidator(schema: JsonSchema): z.ZodType {
  return z.fromJSONSchema({ ...schema, $defs: document.components.schemas });
}

function listFields({ parameters = [], requestBody }: OperationObject): Field[] {
  const body = resolveReference(requestBody?.content['application/json']?.schema ?? {});
  return [
    ...parameters.map(({ name, in: location, schema }) => ({ name, location, schema })),
    ...Object.entries(body.properties ?? {}).map(([name, schema]) => ({
      name,
      location: 'body' as const,
      schema: schema as JsonSchema,
    })),
  ].map(field => ({ ...field, schema: resolveReference(field.schema) }));
}

/** Maps each documented status to the validator of its body, where no body counts as undefined. */
function createResponseValidators({ responses }: OperationObject): Map<number, z.ZodType> {
  return new Map(
    Object.entries(responses).map(([status, { content = {} }]) => {
      const [mediaType] = Object.values(content);
      return [Number(status), mediaType ? createValidator(mediaType.schema) : z.undefined()];
    })
  );
}

export const OPERATIONS = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    operationId: operation.operationId,
    method: method.toUpperCase(),
    path,
    authentication: Object.keys(operation.security[0] ?? {})[0],
    hasBody: operation.requestBody !== undefined,
    fields: listFields(operation),
    responseValidators: createResponseValidators(operation),
  }))
);

export type Operation = (typeof OPERATIONS)[number];
