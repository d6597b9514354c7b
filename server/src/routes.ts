import type { ServerContext } from './context.js';
import type { Route } from './http/route.js';
import { createHealthRoutes } from './modules/health/health.routes.js';

export function createRoutes(context: ServerContext): Route[] {
  return [...createHealthRoutes(context)];
}
