import type { ServerContext } from '../../context.js';
import { ProblemError } from '../../http/problem.js';
import { implementRoute, type Route } from '../../http/route.js';
import { isOfflineCheckStalled } from '../offlineCheck/isOfflineCheckStalled.js';
import { healthContracts } from './health.schemas.js';

const RETRY_AFTER_SECONDS = 10;

export function createHealthRoutes({ dataSource, clock }: ServerContext): Route[] {
  return [
    implementRoute(healthContracts.getHealth, async () => {
      if (await isOfflineCheckStalled(dataSource.manager, clock.now())) {
        throw new ProblemError('service_unavailable', 'The offline check has stalled.', {
          retryAfterSeconds: RETRY_AFTER_SECONDS,
        });
      }
      return { status: 'ok' as const };
    }),
  ];
}
