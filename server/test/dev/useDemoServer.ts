import { beforeAll } from 'vitest';
import { loadDemoData } from '../../dev/demo/loadDemoData.js';
import { User } from '../../src/modules/user/user.entity.js';
import { TEST_START_TIME } from '../support/testClock.js';
import { useTestServer } from '../support/testServer.js';

export const SEED_TIMEOUT_MS = 300_000;

/** A test server with the demo data, and requests as the first customer's manager. */
export function useDemoServer() {
  const server = useTestServer();
  beforeAll(() => loadDemoData(server.databaseUrl, TEST_START_TIME), SEED_TIMEOUT_MS);

  const findManager = () => server.manager.findOneByOrFail(User, { email: 'manager@example.com' });
  const getBody = async (path: string) =>
    (await server.sendAs(await findManager(), 'get', path)).body;

  /** Maps the name of each sensor that is not normal to its state. */
  async function getAbnormalStates() {
    const items: { name: string; state: string }[] = (await getBody('/sensors/status')).items;
    const abnormalItems = items.filter(({ state }) => state !== 'normal');
    return Object.fromEntries(abnormalItems.map(({ name, state }) => [name, state]));
  }

  return { server, findManager, getBody, getAbnormalStates };
}
