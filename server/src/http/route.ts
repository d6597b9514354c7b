import express, { type Express, type Request, type RequestHandler } from 'express';
import type { z } from 'zod';
import type { ServerContext } from '../context.js';
import { authenticateUser } from '../modules/auth/authenticateUser.js';
import type { User } from '../modules/user/user.entity.js';
import type { RouteContract } from './contract.js';
import { createFieldProblem } from './problem.js';

type Output<Schema, Default = undefined> = Schema extends z.ZodType ? z.output<Schema> : Default;

export interface RouteInput<Contract extends RouteContract> {
  params: Output<Contract['params']>;
  query: Output<Contract['query']>;
  body: Output<Contract['body']>;
  user: Contract['authentication'] extends 'accessToken' ? User : undefined;
  request: Request;
}

export interface Route {
  contract: RouteContract;
  /** Runs before the body is read, so that a refusal costs no parsing. */
  admitRequest?(request: Request): Promise<void>;
  handle(input: unknown): Promise<unknown>;
}

export function implementRoute<Contract extends RouteContract>(
  contract: Contract,
  handle: (input: RouteInput<Contract>) => Promise<Output<Contract['response'], void>>
): Route {
  return { contract, handle };
}

function parseInput(location: string, schema: z.ZodType | undefined, value: unknown): unknown {
  const result = schema?.safeParse(value);
  if (!result?.error) return result?.data;
  const errors = result.error.issues.map(({ path, message }) => ({
    field: path.join('.') || location,
    message,
  }));
  throw createFieldProblem(errors);
}

function parseBody(schema: z.ZodType | undefined, body: unknown): unknown {
  // express.json leaves the body of any other content type undefined.
  if (schema && body === undefined) {
    const message = 'Must be JSON, with the header Content-Type: application/json';
    throw createFieldProblem([{ field: 'body', message }]);
  }
  return parseInput('body', schema, body);
}

function createRequestHandler(context: ServerContext, route: Route): RequestHandler {
  const { contract } = route;
  return async (request, response) => {
    const user =
      contract.authentication === 'accessToken'
        ? await authenticateUser(context, request, contract.roles)
        : undefined;
    const result = await route.handle({
      params: parseInput('path', contract.params, request.params),
      query: parseInput('query', contract.query, contract.query && request.query),
      body: parseBody(contract.body, request.body),
      user,
      request,
    });
    // A cached reply could show a stale state, and would outlast a sign-out on the phone's disk.
    response.status(contract.status).setHeader('Cache-Control', 'no-store');
    // response.json would also parse and rebuild the content type, for each reading of the fleet.
    if (contract.response) response.setHeader('Content-Type', 'application/json; charset=utf-8');
    response.end(contract.response && JSON.stringify(result));
  };
}

function createAdmissionHandler(route: Route): RequestHandler {
  return async (request, _response, next) => {
    await route.admitRequest?.(request);
    next();
  };
}

export function mountRoutes(app: Express, context: ServerContext, routes: Route[]): void {
  const parseJsonBody = express.json({ limit: '1mb' });
  for (const route of routes) {
    const expressPath = route.contract.path.replace(/\{(\w+)\}/g, ':$1');
    app[route.contract.method](
      expressPath,
      createAdmissionHandler(route),
      parseJsonBody,
      createRequestHandler(context, route)
    );
  }
}
