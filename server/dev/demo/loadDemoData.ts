import { subDays } from 'date-fns';
import { IsNull, Not, type EntityManager } from 'typeorm';
import { connectDatabase } from '../../src/database/dataSource.js';
import { Alert } from '../../src/modules/alert/alert.entity.js';
import { changeSensorLimits } from '../../src/modules/alertEngine/changeSensorLimits.js';
import { retireSensor } from '../../src/modules/alertEngine/retireSensor.js';
import { DeliveryQueue } from '../../src/modules/delivery/deliveryQueue.js';
import {
  OFFLINE_CHECK_ID,
  OfflineCheck,
} from '../../src/modules/offlineCheck/offlineCheck.entity.js';
import { Subscription } from '../../src/modules/subscription/subscription.entity.js';
import { User } from '../../src/modules/user/user.entity.js';
import { backfillSensor } from './backfillSensor.js';
import { createDemoRecords } from './createDemoRecords.js';
import { DEMO_OWNER } from './demoFleet.js';
import { findDemoSensors } from './findDemoSensors.js';
import { getSubscriptionDates } from './getSubscriptionDates.js';

async function replayAdministration(
  manager: EntityManager,
  deliveryQueue: DeliveryQueue,
  now: Date
): Promise<void> {
  for (const { sensor, device } of await findDemoSensors(manager)) {
    if (device.limitChange) {
      const changedAt = subDays(now, device.limitChange.daysAgo);
      await backfillSensor(manager, sensor.id, device, changedAt, now);
      const limits = { ...sensor, ...device.room.profile.limits };
      await changeSensorLimits(manager, deliveryQueue, sensor.id, limits, changedAt);
    }
    if (device.retiredDaysAgo) {
      const retiredAt = subDays(now, device.retiredDaysAgo);
      await backfillSensor(manager, sensor.id, device, retiredAt, now);
      await retireSensor(manager, sensor.id, retiredAt);
    }
  }
}

async function advanceToNow(manager: EntityManager, now: Date): Promise<void> {
  for (const { sensor, device } of await findDemoSensors(manager)) {
    await backfillSensor(manager, sensor.id, device, now, now);
    await manager.update(
      Subscription,
      sensor.subscriptionId,
      getSubscriptionDates(device.site, now)
    );
  }
  // Reminders and escalations count from now. Otherwise each ongoing alert would ring at once.
  await manager.update(
    Alert,
    { endedAt: IsNull(), notifiedAt: Not(IsNull()) },
    { notifiedAt: now }
  );
  // The downtime is filled in, so the offline check needs no grace period after it.
  await manager.delete(OfflineCheck, OFFLINE_CHECK_ID);
}

/**
 * Creates the demo fleet unless it exists, and brings it up to `now`. Call it before the server
 * starts. It is one transaction, so an interruption leaves the database as it was.
 */
export async function loadDemoData(databaseUrl: string, now: Date): Promise<void> {
  const dataSource = await connectDatabase(databaseUrl);
  try {
    await dataSource.transaction(async manager => {
      if (!(await manager.existsBy(User, { email: DEMO_OWNER.email }))) {
        await createDemoRecords(manager, now);
        await replayAdministration(
          manager,
          new DeliveryQueue(databaseUrl, { now: () => now }),
          now
        );
      }
      await advanceToNow(manager, now);
    });
    await dataSource.query('ANALYZE');
  } finally {
    await dataSource.destroy();
  }
}
