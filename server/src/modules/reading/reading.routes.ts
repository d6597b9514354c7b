import type { ServerContext } from '../../context.js';
import { implementRoute, type Route } from '../../http/route.js';
import { getSensorInScope } from '../sensor/getSensorInScope.js';
import { readingContracts } from './reading.schemas.js';
import { listReadings } from './reading.service.js';

export function createReadingRoutes({ dataSource: { manager } }: ServerContext): Route[] {
  return [
    implementRoute(readingContracts.listReadings, async ({ user, params, query }) => {
      const sensor = await getSensorInScope(manager, user.id, params.id);
      return listReadings(manager, sensor.id, query);
    }),
  ];
}
