import { describe, expect, it } from 'vitest';
import { createAlarmScenario, type AlarmScenario } from '../../support/alarmScenario.js';
import { createSensor } from '../../support/factories.js';
import { postReadings } from '../../support/postReadings.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

const FOUR_HOURS_IN_SECONDS = 14_400;

function createIosScenario() {
  return createAlarmScenario(server, { device: { platform: 'ios' } });
}

/** Posts a temperature for a second sensor in the same room, and returns its push. */
async function sendSecondPush(scenario: AlarmScenario, temperature: number) {
  const sensor = await createSensor(server, scenario.organisation);
  await postReadings(server, sensor, [{ temperature }]);
  await scenario.deliverJobs();
  return scenario.getPushes().find(({ data }) => data.sensorId === sensor.id);
}

describe('a push for an offline phone', () => {
  it('is not stored when it is an iOS warning that could replace an open alarm', async () => {
    const scenario = await createIosScenario();
    await scenario.soundAlarm();

    expect((await sendSecondPush(scenario, 7.5)).timeToLiveSeconds).toBe(0);
  });

  it('is stored when it is an iOS warning and the alarm is acknowledged', async () => {
    const scenario = await createIosScenario();
    await scenario.postResponse(await scenario.soundAlarm(), 'acknowledge');

    expect((await sendSecondPush(scenario, 7.5)).timeToLiveSeconds).toBe(FOUR_HOURS_IN_SECONDS);
  });

  it("is stored when it is an iOS warning and the alarm is another customer's", async () => {
    await (await createIosScenario()).soundAlarm();
    const scenario = await createIosScenario();

    expect((await sendSecondPush(scenario, 7.5)).timeToLiveSeconds).toBe(FOUR_HOURS_IN_SECONDS);
  });

  it('is stored when it is a second iOS alarm', async () => {
    const scenario = await createIosScenario();
    await scenario.soundAlarm();

    expect((await sendSecondPush(scenario, 9)).timeToLiveSeconds).toBe(FOUR_HOURS_IN_SECONDS);
  });

  it('is stored when it is an Android warning during an open alarm', async () => {
    const scenario = await createAlarmScenario(server);
    await scenario.soundAlarm();

    expect((await sendSecondPush(scenario, 7.5)).timeToLiveSeconds).toBe(FOUR_HOURS_IN_SECONDS);
  });
});
