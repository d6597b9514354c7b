import type { NewSensor } from '../../src/modules/sensor/insertSensor.js';
import { createOrganisation, createSensor, createUser } from './factories.js';
import type { TestServer } from './testServer.js';

/** A new customer with one sensor and a manager, as whom `getBody` sends its GET request. */
export async function createSensorFixture(server: TestServer, values: Partial<NewSensor> = {}) {
  const organisation = await createOrganisation(server);
  const sensor = await createSensor(server, organisation, values);
  const user = await createUser(server, organisation);
  const getBody = async (path: string) => (await server.sendAs(user, 'get', path)).body;
  return { organisation, sensor, user, getBody };
}
