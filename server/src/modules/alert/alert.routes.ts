import type { ServerContext } from '../../context.js';
import { implementRoute, type Route } from '../../http/route.js';
import { getSensorInScope } from '../sensor/getSensorInScope.js';
import { alertContracts } from './alert.schemas.js';
import { getAlertInScope, listAlerts } from './alert.service.js';

export function createAlertRoutes({ dataSource: { manager }, clock }: ServerContext): Route[] {
  return [
    implementRoute(alertContracts.listAlerts, async ({ user, query }) => {
      if (query.sensorId) await getSensorInScope(manager, user.id, query.sensorId);
      return listAlerts(manager, user.id, query, clock.now());
    }),
    implementRoute(alertContracts.getAlert, ({ user, params }) =>
      getAlertInScope(manager, user.id, params.id, clock.now())
    ),
  ];
}
