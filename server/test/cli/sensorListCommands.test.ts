import { describe, expect, it } from 'vitest';
import { getAdminResult } from '../support/adminCli.js';
import { createDevice } from '../support/delivery.js';
import { postReadings } from '../support/postReadings.js';
import { createSensorFixture } from '../support/sensorFixture.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('sensor list-unreachable', () => {
  async function listUnreachableIds() {
    const sensors: { id: string }[] = await getAdminResult(server, 'sensor list-unreachable');
    return sensors.map(({ id }) => id);
  }

  it('lists a sensor until a user in scope registers a device', async () => {
    const { sensor, user } = await createSensorFixture(server);

    expect(await listUnreachableIds()).toContain(sensor.id);
    await createDevice(server, user);
    expect(await listUnreachableIds()).not.toContain(sensor.id);
  });

  it('omits a retired sensor', async () => {
    const { sensor } = await createSensorFixture(server);
    await getAdminResult(server, `sensor retire ${sensor.id}`);

    expect(await listUnreachableIds()).not.toContain(sensor.id);
  });
});

describe('sensor list-rejected', () => {
  it("lists only that sensor's rejected readings, newest first", async () => {
    const { sensor } = await createSensorFixture(server);
    const { sensor: otherSensor } = await createSensorFixture(server);
    await postReadings(server, otherSensor, [{ temperature: 85 }]);
    await postReadings(server, sensor, [{ temperature: 5 }, { temperature: -127 }]);
    server.clock.advanceMinutes(1);
    await postReadings(server, sensor, [{ at: 'noon', temperature: 5 }]);

    expect(await getAdminResult(server, `sensor list-rejected ${sensor.imei}`)).toEqual([
      {
        receivedAt: '2027-01-10T12:01:00.000Z',
        reason: 'invalid_time',
        payload: expect.stringContaining('noon'),
      },
      {
        receivedAt: '2027-01-10T12:00:00.000Z',
        reason: 'temperature_fault',
        payload: expect.stringContaining('-127'),
      },
    ]);
  });
});
