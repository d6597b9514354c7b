import { randomUUID } from 'node:crypto';
import { enqueueDueEscalations } from '../../src/modules/delivery/escalations.js';
import { enqueueDueReminders } from '../../src/modules/delivery/reminders.js';
import { createJobWorkers } from '../../src/modules/delivery/startDelivery.js';
import { Device } from '../../src/modules/device/device.entity.js';
import type { TestServer } from './testServer.js';

type DeliveryServer = Pick<TestServer, 'context'>;

/** An English Android phone in UTC. */
export function createDevice(
  { manager, clock }: Pick<TestServer, 'manager' | 'clock'>,
  user: { id: string },
  values: Partial<Device> = {}
) {
  return manager.save(
    manager.create(Device, {
      token: randomUUID(),
      userId: user.id,
      platform: 'android',
      locale: 'en',
      timeZone: 'UTC',
      allowsCriticalAlerts: false,
      apnsEnvironment: 'production',
      registeredAt: clock.now(),
      ...values,
    })
  );
}

/** pg-boss reads the database's clock, so this makes exactly the jobs due that the test clock has reached. */
async function releaseDueJobs({ context }: DeliveryServer) {
  await context.dataSource.query(
    `UPDATE pgboss.job SET start_after = now()
      + CASE WHEN (data ->> 'dueAt')::timestamptz <= $1 THEN -1 ELSE 1 END * interval '1 day'
    WHERE state < 'active'`,
    [context.clock.now()]
  );
}

/** Does what the background loops would do at the test clock's time. */
export async function deliverDueJobs({ context }: DeliveryServer) {
  await enqueueDueReminders(context);
  await enqueueDueEscalations(context);
  for (const worker of createJobWorkers(context)) {
    let startedCount;
    do {
      await releaseDueJobs({ context });
      startedCount = await worker.runStep();
      await worker.drain();
    } while (startedCount > 0);
  }
}

export function getPushes({ pushSender }: TestServer, device: { token: string }) {
  return pushSender.pushes.filter(push => push.device.token === device.token);
}
