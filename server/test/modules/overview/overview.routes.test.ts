import { describe, expect, it } from 'vitest';
import { Sensor } from '../../../src/modules/sensor/sensor.entity.js';
import {
  createOrganisation,
  createRoom,
  createSensor,
  createSite,
  createUser,
  type Organisation,
} from '../../support/factories.js';
import { postReadings } from '../../support/postReadings.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

/** Adds a room with one sensor for each temperature. Null is a sensor that has never reported. */
async function addRoom(organisation: Organisation, name: string, temperatures: (number | null)[]) {
  const room = await createRoom(server, organisation.site, { name });
  for (const temperature of temperatures) {
    const sensor = await createSensor(server, { ...organisation, room });
    if (temperature !== null) await postReadings(server, sensor, [{ temperature }]);
  }
}

async function getCustomerOverview(organisation: Organisation) {
  const user = await createUser(server, organisation);
  return (await server.sendAs(user, 'get', '/overview')).body.items[0];
}

describe('GET /overview', () => {
  it("adds up the states of all rooms in the customer's counts", async () => {
    const organisation = await createOrganisation(server);
    await addRoom(organisation, 'Room A', [5, 9, null]);
    await addRoom(organisation, 'Room B', [7.5, 12]);

    expect(await getCustomerOverview(organisation)).toMatchObject({
      deviceCount: 5,
      dangerCount: 2,
      cautionCount: 1,
      offlineCount: 1,
    });
  });

  it('orders by danger, then offline, then caution, then name', async () => {
    const organisation = await createOrganisation(server);
    await addRoom(organisation, 'A normal room', [5]);
    await addRoom(organisation, 'Caution room', [7.5, 7.5]);
    await addRoom(organisation, 'Offline room', [null]);
    await addRoom(organisation, 'Warm room', [9]);

    const { sites } = await getCustomerOverview(organisation);

    expect(sites[0].rooms.map(({ name }: { name: string }) => name)).toEqual([
      'Warm room',
      'Offline room',
      'Caution room',
      'A normal room',
      'Vaccine cold room',
    ]);
  });

  it('counts a site that has no rooms yet', async () => {
    const organisation = await createOrganisation(server);
    await createSite(server, organisation.customer);

    expect((await getCustomerOverview(organisation)).siteCount).toBe(2);
  });

  it('does not count a retired sensor', async () => {
    const organisation = await createOrganisation(server);
    const sensor = await createSensor(server, organisation);
    await server.manager.update(Sensor, sensor.id, { retiredAt: server.clock.now() });

    expect(await getCustomerOverview(organisation)).toMatchObject({ deviceCount: 0 });
  });
});
