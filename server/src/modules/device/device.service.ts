import { randomUUID } from 'node:crypto';
import type { EntityManager } from 'typeorm';
import { SECOND_MS } from '../../clock.js';
import type { ServerContext } from '../../context.js';
import { ProblemError } from '../../http/problem.js';
import { createFirstAttempt, type PushJob } from '../delivery/jobs.js';
import { Device } from './device.entity.js';
import type { DeviceRegistration } from './device.schemas.js';

/** Time for the user to lock the phone. */
const TEST_ALARM_DELAY_MS = 10 * SECOND_MS;

/** Each alert queues a push for each device, inside the transaction that stores the reading. */
export const MAX_DEVICES_PER_USER = 100;

const DELETE_OLDEST_DEVICES_SQL = `
  DELETE FROM device WHERE token IN (
    SELECT token FROM device WHERE user_id = $1
    ORDER BY registered_at DESC OFFSET ${MAX_DEVICES_PER_USER}
  )`;

/** At the limit it deletes the oldest registration: an error would silence the phone in use. */
export async function registerDevice(
  { clock, dataSource }: ServerContext,
  userId: string,
  registration: DeviceRegistration
): Promise<void> {
  const device = { ...registration, userId, registeredAt: clock.now() };
  await dataSource.manager.upsert(Device, device, ['token']);
  await dataSource.query(DELETE_OLDEST_DEVICES_SQL, [userId]);
}

/** Throws not_found for an unknown token and for another user's alike. */
async function lockOwnDevice(
  manager: EntityManager,
  userId: string,
  token: string
): Promise<Device> {
  const device = await manager.findOne(Device, {
    where: { token, userId },
    lock: { mode: 'pessimistic_write' },
  });
  if (!device) throw new ProblemError('not_found', 'deviceToken is not registered for this user.');
  return device;
}

export function requestTestAlarm(
  { clock, dataSource, deliveryQueue }: ServerContext,
  userId: string,
  deviceToken: string
): Promise<void> {
  return dataSource.transaction(async manager => {
    const { platform, testAlarmAt } = await lockOwnDevice(manager, userId, deviceToken);
    const now = clock.now();
    if (testAlarmAt && testAlarmAt > now) {
      throw new ProblemError('rate_limited', 'A test alarm for deviceToken is already pending.', {
        retryAfterSeconds: Math.ceil((testAlarmAt.getTime() - now.getTime()) / SECOND_MS),
      });
    }
    const dueAt = new Date(now.getTime() + TEST_ALARM_DELAY_MS);
    await manager.update(Device, { token: deviceToken }, { testAlarmAt: dueAt });
    const job: PushJob = {
      ...createFirstAttempt(userId, dueAt),
      reason: 'test',
      alertId: null,
      deviceToken,
      ringId: randomUUID(),
      isRepeated: false,
      repeatIndex: 0,
    };
    await deliveryQueue.enqueueJobs(manager, [{ queueName: `push-${platform}`, job }]);
  });
}
