import type { ServerContext } from '../../context.js';
import { implementRoute, type Route } from '../../http/route.js';
import { getSensorInScope } from '../sensor/getSensorInScope.js';
import { historyContracts } from './history.schemas.js';
import { getHistory } from './history.service.js';
import { listSparklines } from './sparkline.service.js';

export function createHistoryRoutes({ dataSource: { manager }, clock }: ServerContext): Route[] {
  return [
    implementRoute(historyContracts.listSparklines, ({ user, query }) =>
      listSparklines(manager, user.id, query.sensorIds, clock.now())
    ),
    implementRoute(historyContracts.getHistory, async ({ user, params, query }) => {
      const sensor = await getSensorInScope(manager, user.id, params.id);
      return getHistory(manager, sensor, query, clock.now());
    }),
  ];
}
