import { describe, expect, it } from 'vitest';
import { retireSensor } from '../../../src/modules/alertEngine/retireSensor.js';
import { createDevice } from '../../support/delivery.js';
import { createSensor, createUser } from '../../support/factories.js';
import { postReadings } from '../../support/postReadings.js';
import { createSensorFixture } from '../../support/sensorFixture.js';
import { TEST_START_TIME } from '../../support/testClock.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

function retireTestSensor(sensor: { id: string }) {
  return server.manager.transaction(manager =>
    retireSensor(manager, sensor.id, server.clock.now())
  );
}

describe('GET /sensors/status', () => {
  it("gives a sensor's newest reading with its limits and the end of its subscription", async () => {
    const { sensor, getBody } = await createSensorFixture(server);
    await postReadings(server, sensor, [
      { temperature: 4.6, humidity: 52, battery: 88, signal: 3 },
    ]);

    const { items } = await getBody('/sensors/status');

    expect(items).toMatchObject([
      {
        sensorId: sensor.id,
        temperature: 4.6,
        humidity: 52,
        battery: 88,
        signal: 3,
        lastReadingAt: TEST_START_TIME.toISOString(),
        state: 'normal',
        stateCause: null,
        tempMin: 2,
        tempMax: 8,
        subscriptionEndDate: '2027-05-31',
      },
    ]);
  });

  it('gives the room, site and customer of the sensors', async () => {
    const { organisation, getBody } = await createSensorFixture(server);
    const { customer, site, room } = organisation;

    expect(await getBody('/sensors/status')).toMatchObject({
      customers: [{ id: customer.id, name: customer.name }],
      sites: [{ id: site.id, customerId: customer.id, branchCode: site.branchCode }],
      rooms: [{ id: room.id, siteId: site.id, type: 'cold_room' }],
    });
  });

  it("gives the server's time", async () => {
    const { getBody } = await createSensorFixture(server);

    expect((await getBody('/sensors/status')).serverTime).toBe(TEST_START_TIME.toISOString());
  });

  it('gives offline with null values for a sensor that has never reported', async () => {
    const { getBody } = await createSensorFixture(server);

    const { items } = await getBody('/sensors/status');

    expect(items).toMatchObject([{ state: 'offline', temperature: null, lastReadingAt: null }]);
  });

  it.each([
    { time: '12:30:00.000', state: 'normal' },
    { time: '12:30:00.001', state: 'offline' },
    { time: '12:31:00.000', state: 'offline' },
  ])('gives $state at $time for a last reading of 12:00', async ({ time, state }) => {
    const { sensor, getBody } = await createSensorFixture(server);
    await postReadings(server, sensor, [{ temperature: 5 }]);
    server.clock.setTime(`2027-01-10T${time}Z`);

    expect((await getBody('/sensors/status')).items).toMatchObject([{ state }]);
  });

  it('gives the broken limit and the start of the excursion as stateCause', async () => {
    const { sensor, getBody } = await createSensorFixture(server);
    await postReadings(server, sensor, [{ temperature: 9 }]);
    server.clock.advanceMinutes(5);
    await postReadings(server, sensor, [{ temperature: 10 }]);

    const { items } = await getBody('/sensors/status');

    expect(items[0].stateCause).toEqual({
      metric: 'temperature',
      direction: 'above',
      threshold: 8,
      since: TEST_START_TIME.toISOString(),
    });
  });

  it('leaves out a retired sensor', async () => {
    const { sensor, getBody } = await createSensorFixture(server);
    await retireTestSensor(sensor);

    expect((await getBody('/sensors/status')).items).toEqual([]);
  });
});

describe('GET /sensors/retired', () => {
  it('lists only the retired sensors', async () => {
    const { organisation, sensor, getBody } = await createSensorFixture(server);
    await createSensor(server, organisation);
    await retireTestSensor(sensor);

    const { items } = await getBody('/sensors/retired');

    expect(items).toMatchObject([
      { sensorId: sensor.id, retiredAt: TEST_START_TIME.toISOString() },
    ]);
  });
});

describe('GET /sensors/{id}', () => {
  it('gives the IMEI, room, site and customer', async () => {
    const { organisation, sensor, getBody } = await createSensorFixture(server);

    expect(await getBody(`/sensors/${sensor.id}`)).toMatchObject({
      imei: sensor.imei,
      room: { name: 'Vaccine cold room' },
      site: { name: 'Central Warehouse' },
      customer: { name: organisation.customer.name },
    });
  });

  it('tells a manager that an alarm would reach nobody', async () => {
    const { sensor, getBody } = await createSensorFixture(server);

    expect((await getBody(`/sensors/${sensor.id}`)).hasAlarmRecipient).toBe(false);
  });

  it('tells a manager that an alarm would reach a registered phone', async () => {
    const { sensor, user, getBody } = await createSensorFixture(server);
    await createDevice(server, user);

    expect((await getBody(`/sensors/${sensor.id}`)).hasAlarmRecipient).toBe(true);
  });

  it('gives an operator null for hasAlarmRecipient', async () => {
    const { organisation, sensor } = await createSensorFixture(server);
    const scopeRoomIds = [organisation.room.id];
    const operator = await createUser(server, organisation, { role: 'operator', scopeRoomIds });

    const response = await server.sendAs(operator, 'get', `/sensors/${sensor.id}`);

    expect(response.body.hasAlarmRecipient).toBeNull();
  });
});
