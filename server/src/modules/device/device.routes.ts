import type { ServerContext } from '../../context.js';
import { implementRoute, type Route } from '../../http/route.js';
import { deviceContracts } from './device.schemas.js';
import { registerDevice, requestTestAlarm } from './device.service.js';

export function createDeviceRoutes(context: ServerContext): Route[] {
  return [
    implementRoute(deviceContracts.registerDevice, ({ user, body }) =>
      registerDevice(context, user.id, body)
    ),
    implementRoute(deviceContracts.requestTestAlarm, ({ user, body }) =>
      requestTestAlarm(context, user.id, body.deviceToken)
    ),
  ];
}
