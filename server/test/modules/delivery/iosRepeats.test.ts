import { describe, expect, it } from 'vitest';
import { createAlarmScenario, type AlarmScenario } from '../../support/alarmScenario.js';
import { createDevice, getPushes } from '../../support/delivery.js';
import { postReadings } from '../../support/postReadings.js';
import { TEST_START_TIME } from '../../support/testClock.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

function createIosScenario() {
  return createAlarmScenario(server, { device: { platform: 'ios' } });
}

/** Delivers every 15 s for 2.5 min. */
async function finishRing(scenario: AlarmScenario) {
  for (let step = 0; step < 10; step++) await scenario.advanceMinutes(0.25);
}

describe('iOS repeats', () => {
  it('Acceptance check 4: an iOS alarm is sent at 0, 30, 60 and 90 s, to last 2 min', async () => {
    const scenario = await createIosScenario();
    await scenario.soundAlarm();
    await finishRing(scenario);
    expect(scenario.getPushMinutes(TEST_START_TIME)).toEqual([0, 0.5, 1, 1.5]);
  });

  it('keep the ringId of the first push', async () => {
    const scenario = await createIosScenario();
    await scenario.soundAlarm();
    await scenario.advanceMinutes(0.5);
    const ringIds = scenario.getPushes().map(push => push.data.ringId);
    expect(ringIds).toEqual([expect.any(String), ringIds[0]]);
  });

  it.each([
    ['an Android alarm', 'android', 9],
    ['an iOS warning', 'ios', 7.5],
  ] as const)('do not follow %s', async (_name, platform, temperature) => {
    const scenario = await createAlarmScenario(server, { device: { platform } });
    await scenario.soundAlarm(temperature);
    await scenario.advanceMinutes(0.5);
    expect(scenario.getPushes()).toHaveLength(1);
  });

  it.each<[string, string, (scenario: AlarmScenario, alert: { id: string }) => Promise<unknown>]>([
    [
      'opened on that phone',
      'opened',
      ({ postResponse, device }, alert) =>
        postResponse(alert, 'opened', { deviceToken: device.token }),
    ],
    [
      'acknowledged',
      'acknowledged',
      ({ postResponse }, alert) => postResponse(alert, 'acknowledge'),
    ],
    ['muted', 'muted', ({ createMute }) => createMute('alarms', '2027-01-11T00:00:00Z')],
    [
      'resolved',
      'ended',
      async ({ postResponse, sensor }, alert) => {
        await postReadings(server, sensor, [{ temperature: 5 }]);
        await postResponse(alert, 'resolve');
      },
    ],
  ])('stop once the alert is %s', async (_name, status, stopRing) => {
    const scenario = await createIosScenario();
    const alert = await scenario.soundAlarm();
    await scenario.advanceMinutes(0.5);
    await stopRing(scenario, alert);
    await finishRing(scenario);
    const attempts = await scenario.findAttempts();
    expect(attempts.map(attempt => attempt.status)).toEqual(['sent', 'sent', status]);
  });

  it("continue when the alert is opened on the user's other phone", async () => {
    const scenario = await createIosScenario();
    const otherDevice = await createDevice(server, scenario.user, { platform: 'ios' });
    await scenario.postResponse(await scenario.soundAlarm(), 'opened', {
      deviceToken: scenario.device.token,
    });
    await scenario.advanceMinutes(0.5);
    expect(getPushes(server, otherDevice)).toHaveLength(2);
  });

  it('follow a reminder although the earlier ring was opened', async () => {
    const scenario = await createIosScenario();
    await scenario.postResponse(await scenario.soundAlarm(), 'opened', {
      deviceToken: scenario.device.token,
    });
    await scenario.advanceMinutes(15);
    await scenario.advanceMinutes(0.5);
    expect(scenario.getPushMinutes(TEST_START_TIME)).toEqual([0, 15, 15.5]);
  });
});
