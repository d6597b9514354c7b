import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import type { EntityManager } from 'typeorm';
import type { ServerContext } from '../../context.js';
import { insertOnce } from '../../database/insertOnce.js';
import { ProblemError } from '../../http/problem.js';
import { Alert } from '../alert/alert.entity.js';
import { AlertAction } from '../alert/alertAction.entity.js';
import type { AlertDetail } from '../alert/findAlertsInScope.js';
import { getAlertInScope } from '../alert/alert.service.js';
import { OpenedAlarm } from '../delivery/openedAlarm.entity.js';
import { Device } from '../device/device.entity.js';
import { lockSensorStatuses } from '../sensor/lockSensorStatuses.js';
import { SensorStatus } from '../sensor/sensorStatus.entity.js';
import type { User } from '../user/user.entity.js';

/** Runs `change` under the sensor's lock, so that it never races the alert engine or another user. */
function changeAlert(
  { clock, dataSource }: ServerContext,
  userId: string,
  alertId: string,
  change: (manager: EntityManager, alert: AlertDetail, now: Date) => Promise<void>
): Promise<AlertDetail> {
  return dataSource.transaction(async manager => {
    const loadAlert = (): Promise<AlertDetail> =>
      getAlertInScope(manager, userId, alertId, clock.now());
    const { sensorId } = await loadAlert();
    await lockSensorStatuses(manager, [sensorId]);
    await change(manager, await loadAlert(), clock.now());
    return loadAlert();
  });
}

/** An alert that resolved while the acknowledgement waited in a phone's queue stays resolved. */
export function acknowledgeAlert(
  context: ServerContext,
  userId: string,
  alertId: string
): Promise<AlertDetail> {
  return changeAlert(context, userId, alertId, async (manager, alert, now) => {
    if (alert.acknowledgedAt) return;
    await manager.update(Alert, alertId, {
      status: alert.status === 'open' ? 'acknowledged' : alert.status,
      acknowledgedBy: userId,
      acknowledgedAt: now,
    });
  });
}

/**
 * The time of the newest reading, which is normal. The server's time could lie after the next
 * reading of a sensor whose clock is behind, and so hide a new excursion inside this alert.
 */
async function getEndTime(manager: EntityManager, alert: AlertDetail): Promise<Date> {
  const status = await manager.findOneByOrFail(SensorStatus, { sensorId: alert.sensorId });
  return max([alert.startedAt, status.lastReadingAt ?? alert.startedAt]);
}

export function resolveAlert(
  context: ServerContext,
  userId: string,
  alertId: string
): Promise<AlertDetail> {
  return changeAlert(context, userId, alertId, async (manager, alert, now) => {
    if (alert.status === 'resolved') return;
    const { state } = alert.sensor;
    if (state !== 'normal') {
      throw new ProblemError(
        'sensor_not_normal',
        `The state of sensor ${alert.sensorId} is ${state}, and must be normal.`
      );
    }
    await manager.update(Alert, alertId, {
      status: 'resolved',
      resolvedBy: userId,
      resolvedAt: now,
      endedAt: alert.endedAt ?? (await getEndTime(manager, alert)),
      endReason: alert.endReason ?? 'resolved_by_user',
    });
  });
}

export async function addAlertAction(
  { clock, dataSource: { manager } }: ServerContext,
  user: User,
  alertId: string,
  { id, note, createdAt }: { id: string; note: string; createdAt?: Date }
): Promise<AlertDetail['actions'][number]> {
  const now = clock.now();
  await getAlertInScope(manager, user.id, alertId, now);
  const action = {
    id,
    alertId,
    userId: user.id,
    note,
    createdAt: min([createdAt ?? now, now]),
    receivedAt: now,
  };
  await insertOnce(manager, AlertAction, action);
  return { ...action, userName: user.displayName };
}

/** A token that is not the user's has no repeats of theirs to stop, so it is ignored. */
export async function recordAlarmOpened(
  { clock, dataSource: { manager } }: ServerContext,
  userId: string,
  alertId: string,
  deviceToken: string
): Promise<void> {
  const openedAt = clock.now();
  await getAlertInScope(manager, userId, alertId, openedAt);
  if (!(await manager.existsBy(Device, { token: deviceToken, userId }))) return;
  await manager.upsert(OpenedAlarm, { alertId, deviceToken, openedAt }, ['alertId', 'deviceToken']);
}
