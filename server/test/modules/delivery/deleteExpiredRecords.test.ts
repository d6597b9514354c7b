import { describe, expect, it } from 'vitest';
import { deleteExpiredRecords } from '../../../src/modules/delivery/deleteExpiredRecords.js';
import { createAlarmScenario } from '../../support/alarmScenario.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

describe('table growth', () => {
  it('leaves no job behind once a push is sent', async () => {
    const scenario = await createAlarmScenario(server);
    const alert = await scenario.soundAlarm();
    const jobs = await server.manager.query(
      `SELECT id FROM pgboss.job WHERE data ->> 'alertId' = $1`,
      [alert.id]
    );
    expect(jobs).toEqual([]);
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
