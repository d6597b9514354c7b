import { describe, expect, it } from 'vitest';
import { deleteExpiredRecords } from '../../../src/modules/delivery/deleteExpiredRecords.js';
import { createAlarmScenario } from '../../support/alarmScenario.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

describe('table growth', () => {
  it('deletes the job of a push once it is sent', async () => {
    const scenario = await createAlarmScenario(server);
    const alert = await scenario.raiseAlert();
    const findJobs = () =>
      server.manager.query(`SELECT id FROM pgboss.job WHERE data ->> 'alertId' = $1`, [alert.id]);
    expect(await findJobs()).toHaveLength(1);

    await scenario.deliverJobs();

    expect(await findJobs()).toEqual([]);
  });

  it.each([
    [90, 1],
    [91, 0],
  ])('after %i days keeps %i of 1 recorded attempts', async (days, expectedCount) => {
    const scenario = await createAlarmScenario(server);
    await scenario.soundAlarm();
    server.clock.advanceMinutes(days * 24 * 60);
    await deleteExpiredRecords(server.context);
    expect(await scenario.findAttempts()).toHaveLength(expectedCount);
  });
});
