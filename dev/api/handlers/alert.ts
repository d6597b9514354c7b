import type { ApiSchema } from '~/common/api/ApiClient';

import { MockProblem, type ApiMock } from '../ApiMock';
import { createAlerts } from '../fixtures/alerts';
import { USERS } from '../fixtures/users';

type Alert = ApiSchema<'Alert'>;

/** Responses change `alerts` in place, as the manager. */
export function mockAlertRoutes(apiMock: ApiMock, alerts: Alert[] = createAlerts()): void {
  const { id: userId, displayName: userName } = USERS.manager;

  function findAlert(id: string): Alert {
    const alert = alerts.find(candidate => candidate.id === id);
    if (!alert) throw new MockProblem(404, 'not_found');
    return alert;
  }

  apiMock.on('get', '/alerts', ({ query = {} }) => {
    const { status, severity, sensorId, page = 1, pageSize = 50 } = query;
    const matches = alerts
      .filter(alert => !status || alert.status === status)
      .filter(alert => !severity || alert.severity === severity)
      .filter(alert => !sensorId || alert.sensorId === sensorId);
    return {
      items: matches.slice((page - 1) * pageSize, page * pageSize),
      page,
      pageSize,
      totalCount: matches.length,
      openCount: alerts.filter(alert => alert.status === 'open').length,
    };
  });
  apiMock.on('get', '/alerts/{id}', ({ path }) => findAlert(path.id));
  apiMock.on('post', '/alerts/{id}/acknowledge', ({ path }) =>
    Object.assign(findAlert(path.id), {
      status: 'acknowledged',
      acknowledgedAt: new Date().toISOString(),
      acknowledgedBy: userId,
      acknowledgedByName: userName,
    })
  );
  apiMock.on('post', '/alerts/{id}/resolve', ({ path }) =>
    Object.assign(findAlert(path.id), {
      status: 'resolved',
      resolvedAt: new Date().toISOString(),
      resolvedBy: userId,
      resolvedByName: userName,
    })
  );
  apiMock.on('post', '/alerts/{id}/actions', ({ path, body }) => {
    const { actions } = findAlert(path.id);
    if (actions.some(({ id }) => id === body.id)) throw new MockProblem(409, 'duplicate_id');
    const receivedAt = new Date().toISOString();
    const action = {
      createdAt: receivedAt,
      ...body,
      alertId: path.id,
      userId,
      userName,
      receivedAt,
    };
    actions.push(action);
    return action;
  });
}
