import { describe, expect, it } from 'vitest';
import { createAlarmScenario } from '../../support/alarmScenario.js';
import { createDevice, getPushes } from '../../support/delivery.js';
import { createUser } from '../../support/factories.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

describe('mutes', () => {
  const END_OF_DAY = '2027-01-10T23:59:59.999Z';

  async function raiseMutedAlarm() {
    const scenario = await createAlarmScenario(server);
    await scenario.createMute('alarms', END_OF_DAY);
    server.clock.setTime('2027-01-10T15:00:00Z');
    return { scenario, alert: await scenario.soundAlarm() };
  }

  it('Acceptance check 6: with alarms muted today, an alert at 15:00 is silent and tagged as muted', async () => {
    const { scenario, alert } = await raiseMutedAlarm();
    expect(scenario.getPushes()).toEqual([]);
    expect((await scenario.fetchAlert(alert)).muted).toBe(true);
  });

  it('Acceptance check 6: after midnight the muted alarm sounds again', async () => {
    const { scenario } = await raiseMutedAlarm();
    for (const time of [END_OF_DAY, '2027-01-11T00:00:00Z']) {
      server.clock.setTime(time);
      await scenario.deliverJobs();
    }
    expect(scenario.getPushes()).toMatchObject([
      { isAlarm: true, data: { sentAt: new Date('2027-01-11T00:00:00Z') } },
    ]);
  });

  it.each([
    ['notifications', 7.5, 'muted'],
    ['notifications', 9, 'sent'],
    ['alarms', 7.5, 'sent'],
    ['alarms', 9, 'muted'],
  ] as const)(
    'with %s muted after it was queued, the push for %d °C is %s',
    async (kind, temperature, status) => {
      const scenario = await createAlarmScenario(server);
      await scenario.raiseAlert(temperature);
      await scenario.createMute(kind, END_OF_DAY);
      await scenario.deliverJobs();
      expect(await scenario.findAttempts()).toMatchObject([{ status }]);
    }
  );

  it("does not silence another user's phone", async () => {
    const scenario = await createAlarmScenario(server);
    const device = await createDevice(server, await createUser(server, scenario.organisation));
    await scenario.createMute('alarms', END_OF_DAY);
    await scenario.soundAlarm();
    expect(getPushes(server, device)).toHaveLength(1);
  });
});
