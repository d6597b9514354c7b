import { describe, expect, it } from 'vitest';
import { assertInvariants } from '../support/assertInvariants.js';
import { startLoad } from '../support/load.js';
import { startPostgresCluster } from '../support/postgresCluster.js';
import { createScenario } from '../support/scenario.js';
import { waitUntil } from '../support/waitUntil.js';

const REFUSAL = { status: 503, retryAfter: '5' };

describe('a PostgreSQL restart under load', () => {
  it('gives 503 with Retry-After, then recovers without a server restart', async () => {
    const cluster = await startPostgresCluster();
    const scenario = await createScenario(cluster.databaseUrl);
    const server = await scenario.startServer();
    const load = await startLoad(scenario);
    const listRefusals = () => load.listReplies().filter(reply => reply.status !== 200);

    for (const mode of ['fast', 'immediate'] as const) {
      await load.waitForCycle();
      await cluster.stop(mode);
      const refusalCount = listRefusals().length;
      await waitUntil(() => listRefusals().length > refusalCount + 50);
      const { status, headers } = await scenario.fetchAsUser(server, '/sensors/status');
      expect({ status, retryAfter: headers.get('retry-after') }).toEqual(REFUSAL);
      await cluster.start();
    }
    await load.waitForCycle();
    await load.stop();

    expect(listRefusals()).toEqual(listRefusals().map(() => REFUSAL));
    expect((await scenario.fetchAsUser(server, '/sensors/status')).status).toBe(200);
    await assertInvariants(scenario);
  });
});
