import { createAlarmContext, type ServerContext } from './context.js';
import type { Route } from './http/route.js';
import { createAlertRoutes } from './modules/alert/alert.routes.js';
import { createAlertResponseRoutes } from './modules/alertResponse/alertResponse.routes.js';
import { createAuthRoutes } from './modules/auth/auth.routes.js';
import { createDeviceRoutes } from './modules/device/device.routes.js';
import { createHealthRoutes } from './modules/health/health.routes.js';
import { createHistoryRoutes } from './modules/history/history.routes.js';
import { createMuteRoutes } from './modules/mute/mute.routes.js';
import { createOverviewRoutes } from './modules/overview/overview.routes.js';
import { createReadingRoutes } from './modules/reading/reading.routes.js';
import { createSensorRoutes } from './modules/sensor/sensor.routes.js';
import { createSubscriptionRoutes } from './modules/subscription/subscription.routes.js';

/** The first match wins, so /sensors/sparklines (history) precedes /sensors/{id}. */
export function createRoutes(context: ServerContext): Route[] {
  return [
    ...createAlertRoutes(context),
    ...createAlertResponseRoutes(context),
    ...createAuthRoutes(context),
    ...createDeviceRoutes(context),
    ...createHealthRoutes(createAlarmContext(context)),
    ...createHistoryRoutes(context),
    ...createMuteRoutes(context),
    ...createOverviewRoutes(context),
    ...createReadingRoutes(context),
    ...createSensorRoutes(context),
    ...createSubscriptionRoutes(context),
  ];
}
