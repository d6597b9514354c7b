import { addDays } from 'date-fns';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { DEMO_PASSWORD } from '../../dev/demo/demoFleet.js';
import { loadDemoData } from '../../dev/demo/loadDemoData.js';
import { Customer } from '../../src/modules/organisation/customer.entity.js';
import { postSignIn } from '../support/accounts.js';
import { checkOffline } from '../support/checkOffline.js';
import { createDevice, deliverDueJobs, getPushes } from '../support/delivery.js';
import { TEST_START_TIME } from '../support/testClock.js';
import { SEED_TIMEOUT_MS, useDemoServer } from './useDemoServer.js';

const { server, findManager, getBody, getAbnormalStates } = useDemoServer();

describe.each([
  { title: 'at the first start', now: TEST_START_TIME, subscriptionEnd: '2027-01-30' },
  {
    title: 'at a restart 3 days later',
    now: addDays(TEST_START_TIME, 3),
    subscriptionEnd: '2027-02-02',
  },
])('the demo data $title', ({ now, subscriptionEnd }) => {
  beforeAll(() => loadDemoData(server.databaseUrl, now), SEED_TIMEOUT_MS);
  beforeEach(() => server.clock.setTime(now));

  it('has 3 customers', async () => {
    expect(await server.manager.count(Customer)).toBe(3);
  });

  it('has a sensor in each abnormal state', async () => {
    expect(await getAbnormalStates()).toEqual({
      'Door side': 'danger',
      'Back shelf': 'caution',
      'Upper rack': 'offline',
    });
  });

  it('has a critical alert that began within the last 2 h', async () => {
    const [alert] = (await getBody('/alerts?status=open&severity=critical')).items;

    expect(now.getTime() - Date.parse(alert.startedAt)).toBeLessThan(2 * 3_600_000);
  });

  it('has resolved alerts with notes', async () => {
    const { items } = await getBody('/alerts?status=resolved&severity=critical');

    expect(items).toContainEqual(
      expect.objectContaining({
        actions: [expect.objectContaining({ userName: 'Warehouse operator' })],
      })
    );
  });

  it('has a subscription that ends in 20 days', async () => {
    const { items } = await getBody('/subscriptions');

    expect(items).toContainEqual(expect.objectContaining({ endDate: subscriptionEnd }));
  });

  it('rings no phone', async () => {
    const device = await createDevice(server, await findManager());

    await checkOffline(server);
    await deliverDueJobs(server);

    expect(getPushes(server, device)).toEqual([]);
  });

  it('has logins with DEMO_PASSWORD', async () => {
    expect((await postSignIn(server, 'owner@example.com', DEMO_PASSWORD)).status).toBe(200);
  });
});
