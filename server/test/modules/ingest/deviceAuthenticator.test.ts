import { describe, expect, it } from 'vitest';
import { DeviceAuthenticator } from '../../../src/modules/ingest/deviceAuthenticator.js';
import { createOrganisation, createSensor } from '../../support/factories.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

describe('DeviceAuthenticator', () => {
  it('admits a sensor that it has seen while unknown keys fill the lookup queue', async () => {
    const sensor = await createSensor(server, await createOrganisation(server));
    const authenticator = new DeviceAuthenticator(server.context);
    await authenticator.authenticateKey(sensor.deviceKey);

    const unknownKeys = Array.from({ length: 5001 }, (_, index) => `unknown-${index}`);
    const results = await Promise.allSettled(
      [...unknownKeys, sensor.deviceKey].map(key => authenticator.authenticateKey(key))
    );

    expect(results.slice(-2)).toMatchObject([
      { reason: { code: 'service_unavailable' } },
      { value: { sensorId: sensor.id } },
    ]);
  });
});
