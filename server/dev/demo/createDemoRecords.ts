import { subDays } from 'date-fns';
import type { EntityManager } from 'typeorm';
import { hashPassword } from '../../src/modules/auth/password.js';
import { Customer } from '../../src/modules/organisation/customer.entity.js';
import { Room } from '../../src/modules/organisation/room.entity.js';
import { Site } from '../../src/modules/organisation/site.entity.js';
import { insertSensor } from '../../src/modules/sensor/insertSensor.js';
import { Sensor } from '../../src/modules/sensor/sensor.entity.js';
import { Subscription } from '../../src/modules/subscription/subscription.entity.js';
import { User } from '../../src/modules/user/user.entity.js';
import { hashSecretToken } from '../../src/secretToken.js';
import {
  DEMO_CUSTOMERS,
  DEMO_DEVICES,
  DEMO_HISTORY_DAYS,
  DEMO_OWNER,
  DEMO_PASSWORD,
  type DemoDevice,
} from './demoFleet.js';
import type { DemoSite, DemoUser } from './demoTypes.js';
import { getSubscriptionDates } from './getSubscriptionDates.js';

async function createSensor(
  manager: EntityManager,
  device: DemoDevice,
  parentIds: Pick<Sensor, 'customerId' | 'roomId' | 'subscriptionId'>,
  now: Date
): Promise<void> {
  const { name, imei, alarmDelayMin = 0, limitChange } = device;
  const { limits, model } = device.room.profile;
  const tempMax = limitChange?.previousTempMax ?? limits.tempMax;
  const { sensor } = await insertSensor(
    manager,
    { ...parentIds, ...limits, tempMax, name, imei, model, alarmDelayMin, offlineAfterMin: 30 },
    subDays(now, DEMO_HISTORY_DAYS)
  );
  // The simulator needs the key again after each restart.
  await manager.update(Sensor, sensor.id, { deviceKeyHash: hashSecretToken(device.deviceKey) });
}

async function createSite(
  manager: EntityManager,
  customerId: string,
  demoSite: DemoSite,
  now: Date
): Promise<void> {
  const { name, branchCode } = demoSite;
  const site = await manager.save(Site, { customerId, name, branchCode });
  const subscription = await manager.save(Subscription, {
    customerId,
    plan: demoSite.subscription.plan,
    ...getSubscriptionDates(demoSite, now),
  });
  for (const demoRoom of demoSite.rooms) {
    const { name, type } = demoRoom;
    const room = await manager.save(Room, { customerId, siteId: site.id, name, type });
    const parentIds = { customerId, roomId: room.id, subscriptionId: subscription.id };
    for (const device of DEMO_DEVICES.filter(device => device.room === demoRoom)) {
      await createSensor(manager, device, parentIds, now);
    }
  }
}

async function createUser(
  manager: EntityManager,
  { scopeNames = [], isDisabled, ...identity }: DemoUser,
  values: Pick<User, 'customerId' | 'locale' | 'passwordHash'>,
  now: Date
): Promise<void> {
  async function findScopeIds(table: 'site' | 'room'): Promise<string[]> {
    const rows = await manager.query<{ id: string }[]>(
      `SELECT id FROM ${table} WHERE customer_id = $1 AND name = ANY ($2)`,
      [values.customerId, scopeNames]
    );
    return rows.map(({ id }) => id);
  }

  await manager.insert(User, {
    ...identity,
    ...values,
    scopeSiteIds: await findScopeIds('site'),
    scopeRoomIds: await findScopeIds('room'),
    disabledAt: isDisabled ? now : null,
  });
}

/** Creates the customers, sites, rooms, subscriptions, sensors and users, without readings. */
export async function createDemoRecords(manager: EntityManager, now: Date): Promise<void> {
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  await createUser(manager, DEMO_OWNER, { customerId: null, locale: 'en', passwordHash }, now);
  for (const { name, locale, sites, users } of DEMO_CUSTOMERS) {
    const { id: customerId } = await manager.save(Customer, { name });
    for (const site of sites) await createSite(manager, customerId, site, now);
    for (const user of users) {
      await createUser(manager, user, { customerId, locale, passwordHash }, now);
    }
  }
}
