import type { ServerContext } from '../../context.js';
import { implementRoute, type Route } from '../../http/route.js';
import { overviewContracts } from './overview.schemas.js';
import { getOverview } from './overview.service.js';

export function createOverviewRoutes({ dataSource: { manager }, clock }: ServerContext): Route[] {
  return [
    implementRoute(overviewContracts.getOverview, async ({ user }) => ({
      items: await getOverview(manager, user.id, clock.now()),
    })),
  ];
}
