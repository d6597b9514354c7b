import type { ServerContext } from './context.js';
import type { Route } from './http/route.js';
import { createAuthRoutes } from './modules/auth/auth.routes.js';
import { createHealthRoutes } from './modules/health/health.routes.js';

export function createRoutes(context: ServerContext): Route[] {
  return [...createAuthRoutes(context), ...createHealthRoutes(context)];
}
