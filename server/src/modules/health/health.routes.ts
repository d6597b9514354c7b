import type { ServerContext } from '../../context.js';
import { ProblemError } from '../../http/problem.js';
import { implementRoute, type Route } from '../../http/route.js';
import { isOfflineCheckStalled } from '../offlineCheck/isOfflineCheckStalled.js';
import { healthContracts } from './health.schemas.js';

export function createHealthRoutes({ dataSource, clock }: ServerContext): Route[] {
  return [
    implementRoute(healthContracts.getHealth, async () => {
      if (await isOfflineCheckStalled(dataSource.manager, clock.now())) {
        throw new ProblemError('service_unavailable', 'The offline check has stalled.', {
          retryAfterSeconds: 10,
        });
      }
      return { status: 'ok' as const };
    }),
  ];
}
