import type { z } from 'zod';
import type { Role } from '../modules/user/user.schemas.js';
import type { ProblemCode } from './problem.js';

/** The one description of a route: it validates requests, types handlers and feeds openapi.json. */
export interface RouteContract {
  operationId: string;
  method: 'get' | 'post' | 'delete';
  /** In OpenAPI syntax, such as `/sensors/{id}`. */
  path: string;
  summary: string;
  /** A `deviceKey` route checks the key in its handler. */
  authentication: 'none' | 'accessToken' | 'deviceKey';
  /** Defaults to every role. */
  roles?: readonly Role[];
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  status: 200 | 201 | 202 | 204;
  response?: z.ZodType;
  /** Problems other than those that follow from the fields above. */
  problems?: readonly ProblemCode[];
}

export function defineContract<const Contract extends RouteContract>(contract: Contract): Contract {
  return contract;
}
