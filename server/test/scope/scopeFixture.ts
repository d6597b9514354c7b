import { randomUUID } from 'node:crypto';
import { Sensor } from '../../src/modules/sensor/sensor.entity.js';
import { createDevice } from '../support/delivery.js';
import {
  createOrganisation,
  createRoom,
  createSensor,
  createSite,
  createUser,
  type Organisation,
} from '../support/factories.js';
import { postReadings } from '../support/postReadings.js';
import { insertAlert } from '../support/storedRecords.js';
import type { TestServer } from '../support/testServer.js';

/**
 * A room with one record of each kind, and its `otherUser`, an operator with a mute and a device.
 * `identifiers` are the ids and unique texts that only a user with the room in scope may see.
 */
async function createTarget(server: TestServer, parent: Organisation, parentIdentifiers: string[]) {
  const room = await createRoom(server, parent.site, { name: randomUUID() });
  const organisation = { ...parent, room };
  const sensor = await createSensor(server, organisation, { name: randomUUID() });
  await postReadings(server, sensor, [{ temperature: 5 }]);
  const retired = await createSensor(server, organisation);
  await server.manager.update(Sensor, retired.id, { retiredAt: server.clock.now() });
  const alert = await insertAlert(server, sensor);

  const otherUser = await createUser(server, parent, { role: 'operator', scopeRoomIds: [room.id] });
  const note = { id: randomUUID(), note: randomUUID() };
  await server.sendAs(otherUser, 'post', `/alerts/${alert.id}/actions`, note);
  const mute = createMuteBody(server);
  await server.sendAs(otherUser, 'post', '/mutes', mute);
  const device = await createDevice(server, otherUser);

  const identifiers = [
    ...parentIdentifiers,
    ...[room.id, room.name, sensor.id, sensor.name, sensor.imei, retired.id],
    ...[alert.id, note.note, otherUser.id],
  ];
  const personalIdentifiers = [mute.id, device.token];
  return { ...organisation, sensor, alert, mute, device, identifiers, personalIdentifiers };
}

export type Target = Awaited<ReturnType<typeof createTarget>>;

export function createMuteBody({ clock }: TestServer) {
  return { id: randomUUID(), kind: 'alarms', from: clock.now(), until: '2027-01-11T00:00:00Z' };
}

/** The caller's own room, and one each in the same site, another site and another customer. */
export async function createTargets(server: TestServer) {
  const home = await createOrganisation(server);
  const site = await createSite(server, home.customer, { name: randomUUID() });
  const other = await createOrganisation(server);
  const { customer, subscription } = other;
  const customerIdentifiers = [customer.id, customer.name, subscription.id, other.site.id];
  return {
    ownRoom: await createTarget(server, home, []),
    sameSite: await createTarget(server, home, []),
    otherSite: await createTarget(server, { ...home, site }, [site.id, site.name]),
    otherCustomer: await createTarget(server, other, customerIdentifiers),
  };
}

export type Targets = Awaited<ReturnType<typeof createTargets>>;

/** Returns, as text, each row of each table that holds one of the identifiers. */
export async function findRowsWith({ manager }: TestServer, identifiers: string[]) {
  const tables = await manager.query<{ name: string }[]>(
    `SELECT format('%I.%I', schemaname, tablename) AS name
     FROM pg_tables WHERE schemaname IN ('public', 'pgboss')`
  );
  const allRows = tables.map(({ name }) => `SELECT source::text AS text FROM ${name} AS source`);
  return manager.query(
    `SELECT text FROM (${allRows.join(' UNION ALL ')}) AS all_rows WHERE text LIKE ANY ($1) ORDER BY text`,
    [identifiers.map(identifier => `%${identifier}%`)]
  );
}
