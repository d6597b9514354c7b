import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import type { RouteContract } from './contract.js';
import { PROBLEM_STATUSES, problemSchema, type ProblemCode } from './problem.js';

function listProblemCodes(contract: RouteContract): ProblemCode[] {
  const codes: ProblemCode[] = [...(contract.problems ?? []), 'service_unavailable'];
  if (contract.params || contract.query || contract.body) codes.push('invalid_request');
  if (contract.params) codes.push('not_found');
  if (contract.body) codes.push('payload_too_large');
  if (contract.authentication !== 'none') codes.push('invalid_token');
  if (contract.authentication === 'accessToken') codes.push('account_disabled');
  if (contract.roles) codes.push('forbidden');
  return codes;
}

function describeResponses(contract: RouteContract): RouteConfig['responses'] {
  const responses: RouteConfig['responses'] = {
    [contract.status]: {
      description: 'Success',
      content: contract.response && { 'application/json': { schema: contract.response } },
    },
  };
  const codes = listProblemCodes(contract);
  for (const status of new Set(codes.map(code => PROBLEM_STATUSES[code]))) {
    responses[status] = {
      description: codes.filter(code => PROBLEM_STATUSES[code] === status).join(', '),
      content: { 'application/problem+json': { schema: problemSchema } },
    };
  }
  return responses;
}

function describeRoute(contract: RouteContract): RouteConfig {
  const { operationId, method, path, summary, authentication, params, query, body } = contract;
  return {
    operationId,
    method,
    path,
    summary,
    security: authentication === 'none' ? [] : [{ [authentication]: [] }],
    request: {
      params,
      query,
      body: body && { required: true, content: { 'application/json': { schema: body } } },
    },
    responses: describeResponses(contract),
  };
}

/** `extraSchemas` are formats that no route returns, such as the data of a push. */
export function createOpenApiDocument(
  contracts: RouteContract[],
  extraSchemas: z.ZodType[]
): object {
  const registry = new OpenAPIRegistry();
  for (const name of ['accessToken', 'deviceKey']) {
    registry.registerComponent('securitySchemes', name, { type: 'http', scheme: 'bearer' });
  }
  for (const contract of contracts) registry.registerPath(describeRoute(contract));
  return new OpenApiGeneratorV31([...registry.definitions, ...extraSchemas]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Frostline API', version: '1.0.0' },
  });
}
