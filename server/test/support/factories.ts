import { randomInt, randomUUID } from 'node:crypto';
import type { EntityManager } from 'typeorm';
import type { Clock } from '../../src/clock.js';
import { Customer } from '../../src/modules/organisation/customer.entity.js';
import { Room } from '../../src/modules/organisation/room.entity.js';
import { Site } from '../../src/modules/organisation/site.entity.js';
import { insertSensor, type NewSensor } from '../../src/modules/sensor/insertSensor.js';
import { Subscription } from '../../src/modules/subscription/subscription.entity.js';
import { User } from '../../src/modules/user/user.entity.js';

type Database = { manager: EntityManager; clock: Clock };

export function createRoom({ manager }: Database, site: Site, values: Partial<Room> = {}) {
  const defaults = { name: 'Vaccine cold room', type: 'cold_room' as const };
  const parentIds = { customerId: site.customerId, siteId: site.id };
  return manager.save(manager.create(Room, { ...defaults, ...parentIds, ...values }));
}

export function createSite({ manager }: Database, customer: Customer, values: Partial<Site> = {}) {
  const defaults = { name: 'Central Warehouse', branchCode: randomUUID().slice(0, 8) };
  return manager.save(manager.create(Site, { ...defaults, customerId: customer.id, ...values }));
}

/** A customer with one site, one room and one subscription. */
export async function createOrganisation(database: Database, name = `Customer ${randomUUID()}`) {
  const { manager } = database;
  const customer = await manager.save(manager.create(Customer, { name }));
  const site = await createSite(database, customer);
  const room = await createRoom(database, site);
  const subscription = await manager.save(
    manager.create(Subscription, {
      customerId: customer.id,
      plan: 'Standard',
      startDate: '2026-06-01',
      endDate: '2027-05-31',
    })
  );
  return { customer, site, room, subscription };
}

export type Organisation = Awaited<ReturnType<typeof createOrganisation>>;

export function generateImei() {
  return `35${randomInt(1e12, 1e13)}`;
}

/** A sensor with limits of 2 to 8 °C, with its `deviceKey`. */
export async function createSensor(
  { manager, clock }: Database,
  { customer, room, subscription }: Organisation,
  values: Partial<NewSensor> = {}
) {
  const { sensor, deviceKey } = await insertSensor(
    manager,
    {
      customerId: customer.id,
      roomId: room.id,
      subscriptionId: subscription.id,
      name: 'Door side',
      imei: generateImei(),
      model: 'FL-200',
      tempMin: 2,
      tempMax: 8,
      humMin: null,
      humMax: null,
      cautionMargin: 1,
      offlineAfterMin: 30,
      alarmDelayMin: 0,
      ...values,
    },
    clock.now()
  );
  return { ...sensor, deviceKey };
}

/** A manager of the organisation, unless `values` gives another role. */
export function createUser(
  { manager }: Database,
  { customer }: Organisation,
  values: Partial<User> = {}
) {
  return manager.save(
    manager.create(User, {
      email: `${randomUUID()}@example.com`,
      displayName: 'Warehouse manager',
      role: 'manager',
      customerId: values.role === 'owner' ? null : customer.id,
      scopeSiteIds: [],
      scopeRoomIds: [],
      locale: 'en',
      ...values,
    })
  );
}
