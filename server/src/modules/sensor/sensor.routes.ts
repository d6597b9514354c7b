import type { ServerContext } from '../../context.js';
import { implementRoute, type Route } from '../../http/route.js';
import { sensorContracts } from './sensor.schemas.js';
import { getFleetStatus, getSensorDetail, listRetiredSensors } from './sensor.service.js';

export function createSensorRoutes({ dataSource: { manager }, clock }: ServerContext): Route[] {
  return [
    implementRoute(sensorContracts.getFleetStatus, ({ user }) =>
      getFleetStatus(manager, user, clock.now())
    ),
    implementRoute(sensorContracts.listRetiredSensors, async ({ user }) => ({
      items: await listRetiredSensors(manager, user, clock.now()),
    })),
    implementRoute(sensorContracts.getSensor, ({ user, params }) =>
      getSensorDetail(manager, user, params.id, clock.now())
    ),
  ];
}
