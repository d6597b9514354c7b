import { LessThan } from 'typeorm';
import { DAY_MS } from '../../clock.js';
import type { ServerContext } from '../../context.js';
import { DeliveryAttempt } from './deliveryAttempt.entity.js';
import { OpenedAlarm } from './openedAlarm.entity.js';

const ATTEMPT_RETENTION_MS = 90 * DAY_MS;

/** Longer than any ring, retries included. */
const OPENED_ALARM_RETENTION_MS = 2 * DAY_MS;

export async function deleteExpiredRecords({ clock, dataSource }: ServerContext): Promise<void> {
  const now = clock.now().getTime();
  await dataSource.manager.delete(DeliveryAttempt, {
    at: LessThan(new Date(now - ATTEMPT_RETENTION_MS)),
  });
  await dataSource.manager.delete(OpenedAlarm, {
    openedAt: LessThan(new Date(now - OPENED_ALARM_RETENTION_MS)),
  });
}
