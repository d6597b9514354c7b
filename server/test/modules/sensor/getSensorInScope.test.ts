import { describe, expect, it } from 'vitest';
import { getSensorInScope } from '../../../src/modules/sensor/getSensorInScope.js';
import { createOrganisation, createSensor, createUser } from '../../support/factories.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

describe('getSensorInScope', () => {
  it("returns a sensor in one of an operator's sites", async () => {
    const organisation = await createOrganisation(server);
    const sensor = await createSensor(server, organisation);
    const scopeSiteIds = [organisation.site.id];
    const operator = await createUser(server, organisation, { role: 'operator', scopeSiteIds });

    const result = await getSensorInScope(server.manager, operator.id, sensor.id);

    expect(result.id).toBe(sensor.id);
  });

  it('throws not_found for an operator whose scope is empty', async () => {
    const organisation = await createOrganisation(server);
    const sensor = await createSensor(server, organisation);
    const operator = await createUser(server, organisation, { role: 'operator' });

    await expect(getSensorInScope(server.manager, operator.id, sensor.id)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
