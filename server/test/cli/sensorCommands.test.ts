import { describe, expect, it } from 'vitest';
import { Alert } from '../../src/modules/alert/alert.entity.js';
import { Reading } from '../../src/modules/reading/reading.entity.js';
import { SensorLimit } from '../../src/modules/sensor/sensorLimit.entity.js';
import { getAdminError, getAdminResult } from '../support/adminCli.js';
import { createDevice, deliverDueJobs, getPushes } from '../support/delivery.js';
import {
  generateImei,
  createOrganisation,
  createSensor,
  createUser,
  type Organisation,
} from '../support/factories.js';
import { postReadings } from '../support/postReadings.js';
import { createSensorFixture } from '../support/sensorFixture.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function createOptions({ room, subscription }: Organisation, overrides: object = {}) {
  return {
    'room-id': room.id,
    'subscription-id': subscription.id,
    name: 'Door side',
    imei: generateImei(),
    model: 'FL-200',
    'temp-min': 2,
    'temp-max': 8,
    ...overrides,
  };
}

async function getIngestStatus(deviceKey: string) {
  const readings = [{ at: server.clock.now(), temperature: 5 }];
  return (await server.createClient(deviceKey).post('/ingest/readings').send({ readings })).status;
}

describe('sensor create', () => {
  it('prints a device key that the server accepts', async () => {
    const { deviceKey } = await getAdminResult(
      server,
      'sensor create',
      createOptions(await createOrganisation(server))
    );

    expect(await getIngestStatus(deviceKey)).toBe(200);
  });

  it('applies the defaults', async () => {
    const sensor = await getAdminResult(
      server,
      'sensor create',
      createOptions(await createOrganisation(server))
    );

    expect(sensor).toMatchObject({
      humMin: null,
      humMax: null,
      cautionMargin: 1,
      offlineAfterMin: 30,
      alarmDelayMin: 0,
    });
  });

  it('accepts negative limits', async () => {
    const options = createOptions(await createOrganisation(server), {
      'temp-min': -25,
      'temp-max': -15.3,
    });

    expect(await getAdminResult(server, 'sensor create', options)).toMatchObject({
      tempMin: -25,
      tempMax: -15.3,
    });
  });

  it.each([
    [{ imei: '12345' }, '--imei "12345": Must be 15 digits'],
    [{ 'temp-min': 8 }, '--temp-min "8": Must be below the maximum 8'],
    [{ 'temp-max': '' }, '--temp-max "": Must be a number in °C, such as 7.5'],
    [{ 'temp-max': 85 }, '--temp-max "85": Must be at most 84.99'],
    [{ 'temp-max': 8.125 }, '--temp-max "8.125": Must have at most 2 decimals'],
    [{ 'hum-min': 60, 'hum-max': 30 }, '--hum-min "60": Must be below the maximum 30'],
    [{ 'caution-margin': 3 }, '--caution-margin "3": Leaves no normal range between 2 and 8'],
    [{ 'offline-after-min': 0 }, '--offline-after-min "0": Must be a whole number from 1 to 1440'],
  ])('rejects %j', async (overrides, message) => {
    const options = createOptions(await createOrganisation(server), overrides);

    expect(await getAdminError(server, 'sensor create', options)).toContain(message);
  });

  it("rejects another customer's subscription", async () => {
    const { subscription } = await createOrganisation(server);
    const options = createOptions(await createOrganisation(server), {
      'subscription-id': subscription.id,
    });

    expect(await getAdminError(server, 'sensor create', options)).toContain(
      `--subscription-id "${subscription.id}": The subscription belongs to another customer`
    );
  });

  it('rejects an IMEI that is in service', async () => {
    const { sensor } = await createSensorFixture(server);
    const options = createOptions(await createOrganisation(server), { imei: sensor.imei });

    expect(await getAdminError(server, 'sensor create', options)).toContain(
      `--imei "${sensor.imei}": Sensor ${sensor.id} is already in service`
    );
  });

  it('gives the IMEI of a retired sensor a new sensor without its history', async () => {
    const { sensor } = await createSensorFixture(server);
    await postReadings(server, sensor, [{ temperature: 5 }]);
    await getAdminResult(server, `sensor retire ${sensor.id}`);

    const { id } = await getAdminResult(
      server,
      'sensor create',
      createOptions(await createOrganisation(server), { imei: sensor.imei })
    );

    expect(await server.manager.countBy(Reading, { sensorId: id })).toBe(0);
  });
});

describe('sensor show', () => {
  it('finds a sensor by its IMEI', async () => {
    const { sensor } = await createSensorFixture(server);

    expect((await getAdminResult(server, `sensor show ${sensor.imei}`)).id).toBe(sensor.id);
  });

  it('prints neither the key nor its hash', async () => {
    const { sensor } = await createSensorFixture(server);

    const output = JSON.stringify(await getAdminResult(server, `sensor show ${sensor.id}`));

    expect(output).not.toMatch(new RegExp(`${sensor.deviceKey}|${sensor.deviceKeyHash}`));
  });
});

describe('sensor update', () => {
  it.each(['room', 'subscription'] as const)("rejects another customer's %s", async noun => {
    const { sensor } = await createSensorFixture(server);
    const { id } = (await createOrganisation(server))[noun];

    expect(
      await getAdminError(server, `sensor update ${sensor.id}`, { [`${noun}-id`]: id })
    ).toContain(`--${noun}-id "${id}": The ${noun} belongs to another customer`);
  });

  it('rejects a retired sensor', async () => {
    const { sensor } = await createSensorFixture(server);
    await getAdminResult(server, `sensor retire ${sensor.id}`);

    expect(await getAdminError(server, `sensor update ${sensor.id}`, { name: 'New' })).toContain(
      'The sensor was retired'
    );
  });
});

describe('sensor set-limits', () => {
  it('rings when the newest reading breaks the new limits', async () => {
    const { organisation, sensor } = await createSensorFixture(server);
    const device = await createDevice(server, await createUser(server, organisation));
    await postReadings(server, sensor, [{ temperature: 6.5 }]);
    server.clock.advanceMinutes(1);

    await getAdminResult(server, `sensor set-limits ${sensor.id}`, { 'temp-max': 6 });
    await deliverDueJobs(server);

    expect(getPushes(server, device)).toHaveLength(1);
  });

  it('keeps the earlier limits in the history', async () => {
    const { sensor } = await createSensorFixture(server);
    server.clock.advanceMinutes(1);

    await getAdminResult(server, `sensor set-limits ${sensor.id}`, { 'temp-max': 6 });

    const history = await server.manager.find(SensorLimit, {
      where: { sensorId: sensor.id },
      order: { validFrom: 'ASC' },
    });
    expect(history).toMatchObject([
      { tempMin: 2, tempMax: 8 },
      { tempMin: 2, tempMax: 6 },
    ]);
  });

  it('adds no history row for a new alarm delay', async () => {
    const { sensor } = await createSensorFixture(server);
    server.clock.advanceMinutes(1);

    await getAdminResult(server, `sensor set-limits ${sensor.id}`, { 'alarm-delay-min': 10 });

    expect(await server.manager.countBy(SensorLimit, { sensorId: sensor.id })).toBe(1);
  });

  it('removes only the humidity limit that is set to none', async () => {
    const sensor = await createSensor(server, await createOrganisation(server), {
      humMin: 30,
      humMax: 60,
    });

    await getAdminResult(server, `sensor set-limits ${sensor.id}`, { 'hum-min': 'none' });

    expect(await getAdminResult(server, `sensor show ${sensor.id}`)).toMatchObject({
      humMin: null,
      humMax: 60,
    });
  });

  it('checks a new minimum against the stored maximum', async () => {
    const { sensor } = await createSensorFixture(server);

    expect(
      await getAdminError(server, `sensor set-limits ${sensor.id}`, { 'temp-min': 9 })
    ).toContain('--temp-min "9": Must be below the maximum 8');
  });

  it('names the maximum when only it was given', async () => {
    const { sensor } = await createSensorFixture(server);

    expect(
      await getAdminError(server, `sensor set-limits ${sensor.id}`, { 'temp-max': 1 })
    ).toContain('--temp-max "1": Must be above the minimum 2');
  });
});

describe('sensor rotate-key', () => {
  it('replaces the key on a running server', async () => {
    const { sensor } = await createSensorFixture(server);
    await getIngestStatus(sensor.deviceKey);

    const { deviceKey } = await getAdminResult(server, `sensor rotate-key ${sensor.id}`);

    expect(await getIngestStatus(sensor.deviceKey)).toBe(401);
    expect(await getIngestStatus(deviceKey)).toBe(200);
  });
});

describe('sensor retire', () => {
  it('resolves the alerts', async () => {
    const { sensor } = await createSensorFixture(server);
    await postReadings(server, sensor, [{ temperature: 12 }]);

    await getAdminResult(server, `sensor retire ${sensor.id}`);

    expect(await server.manager.findBy(Alert, { sensorId: sensor.id })).toMatchObject([
      { status: 'resolved' },
    ]);
  });

  it('keeps the sensor available for reports', async () => {
    const { organisation, sensor } = await createSensorFixture(server);

    await getAdminResult(server, `sensor retire ${sensor.id}`);

    const { body } = await server.sendAs(
      await createUser(server, organisation),
      'get',
      '/sensors/retired'
    );
    expect(body.items).toMatchObject([{ sensorId: sensor.id }]);
  });
});
