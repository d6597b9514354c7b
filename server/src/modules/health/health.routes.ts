import type { ServerContext } from '../../context.js';
import { implementRoute, type Route } from '../../http/route.js';
import { healthContracts } from './health.schemas.js';

export function createHealthRoutes(context: ServerContext): Route[] {
  return [
    implementRoute(healthContracts.getHealth, async () => {
      await context.dataSource.query('SELECT 1');
      return { status: 'ok' as const };
    }),
  ];
}
