import { describe, expect, it } from 'vitest';
import { Sensor } from '../../../src/modules/sensor/sensor.entity.js';
import { Subscription } from '../../../src/modules/subscription/subscription.entity.js';
import { createSensor } from '../../support/factories.js';
import { createSensorFixture } from '../../support/sensorFixture.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

/** A subscription with one sensor in service and one retired. */
async function createFixture() {
  const { organisation, sensor, getBody } = await createSensorFixture(server);
  const retiredSensor = await createSensor(server, organisation);
  await server.manager.update(Sensor, retiredSensor.id, { retiredAt: server.clock.now() });
  return { ...organisation, sensor, getBody };
}

describe('GET /subscriptions', () => {
  it('gives the plan, the dates and the count of sensors in service', async () => {
    const { customer, subscription, getBody } = await createFixture();

    expect((await getBody('/subscriptions')).items).toEqual([
      {
        id: subscription.id,
        customerId: customer.id,
        customerName: customer.name,
        plan: 'Standard',
        startDate: '2026-06-01',
        endDate: '2027-05-31',
        sensorCount: 1,
      },
    ]);
  });

  it('lists the earliest end date first', async () => {
    const { customer, getBody } = await createFixture();
    const period = { startDate: '2025-06-01', endDate: '2026-05-31' };
    await server.manager.insert(Subscription, {
      customerId: customer.id,
      plan: 'Basic',
      ...period,
    });

    const { items } = await getBody('/subscriptions');

    expect(items).toMatchObject([{ endDate: '2026-05-31' }, { endDate: '2027-05-31' }]);
  });
});

describe('GET /subscriptions/{id}', () => {
  it('lists the sensors in service with IMEI, model, site and room', async () => {
    const { subscription, sensor, getBody } = await createFixture();

    expect((await getBody(`/subscriptions/${subscription.id}`)).sensors).toEqual([
      {
        id: sensor.id,
        name: 'Door side',
        imei: sensor.imei,
        model: 'FL-200',
        siteName: 'Central Warehouse',
        roomName: 'Vaccine cold room',
      },
    ]);
  });
});
