import type { ServerContext } from '../../context.js';
import { implementRoute, type Route } from '../../http/route.js';
import { alertResponseContracts } from './alertResponse.schemas.js';
import {
  acknowledgeAlert,
  addAlertAction,
  recordAlarmOpened,
  resolveAlert,
} from './alertResponse.service.js';

export function createAlertResponseRoutes(context: ServerContext): Route[] {
  return [
    implementRoute(alertResponseContracts.addAlertAction, ({ user, params, body }) =>
      addAlertAction(context, user, params.id, body)
    ),
    implementRoute(alertResponseContracts.acknowledgeAlert, ({ user, params }) =>
      acknowledgeAlert(context, user.id, params.id)
    ),
    implementRoute(alertResponseContracts.resolveAlert, ({ user, params }) =>
      resolveAlert(context, user.id, params.id)
    ),
    implementRoute(alertResponseContracts.reportAlarmOpened, ({ user, params, body }) =>
      recordAlarmOpened(context, user.id, params.id, body.deviceToken)
    ),
  ];
}
