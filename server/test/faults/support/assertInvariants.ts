import { expect } from 'vitest';
import type { Scenario } from './scenario.js';
import { WARM_TEMPERATURE, type TestReading, type TestSensor } from './testSensor.js';
import { waitForAssertion } from './waitUntil.js';

function formatReading({ at, temperature }: TestReading): string {
  return `${at.toISOString()} ${temperature}`;
}

/** The tests separate two excursions by a full recovery, so each run of warm readings is one. */
function listExcursionStarts(readings: TestReading[]): Date[] {
  const isWarm = (reading?: TestReading) => reading?.temperature === WARM_TEMPERATURE;
  return readings
    .filter((reading, index) => isWarm(reading) && !isWarm(readings[index - 1]))
    .map(reading => reading.at);
}

async function assertReadingsStoredOnce({ dataSource }: Scenario, sensor: TestSensor) {
  const storedReadings: TestReading[] = await dataSource.query(
    'SELECT at, temperature FROM reading WHERE sensor_id = $1 ORDER BY at',
    [sensor.id]
  );
  expect(storedReadings.map(formatReading), 'stored readings').toEqual(
    sensor.listConfirmedReadings().map(formatReading)
  );
}

async function assertOneAlertPerExcursion(scenario: Scenario, sensor: TestSensor) {
  const alertStarts = (await scenario.findAlerts('critical'))
    .filter(alert => alert.sensorId === sensor.id)
    .map(alert => alert.startedAt)
    .sort((a, b) => Number(a) - Number(b));
  expect(alertStarts, 'critical alerts').toEqual(
    listExcursionStarts(sensor.listConfirmedReadings())
  );
}

async function assertDuePushesSent(scenario: Scenario) {
  const alarms = [
    ...(await scenario.findAlerts('critical')),
    ...(await scenario.findAlerts('offline')),
  ];
  expect(alarms, 'A scenario without an alarm checks no push').not.toHaveLength(0);
  await waitForAssertion(() => {
    for (const phone of [scenario.androidPhone, scenario.iosPhone]) {
      const pushedAlertIds = new Set(scenario.listPushes(phone).map(push => push.alertId));
      const silentAlertIds = alarms.map(({ id }) => id).filter(id => !pushedAlertIds.has(id));
      expect(silentAlertIds, `alarms without a push to ${phone.platform}`).toEqual([]);
    }
  });
}

/**
 * Every reading that got a 200 is stored once, each excursion has one alert, and a provider has
 * accepted a push of each alarm for each phone. It waits only for the pushes.
 */
export async function assertInvariants(scenario: Scenario) {
  for (const sensor of scenario.sensors) {
    await assertReadingsStoredOnce(scenario, sensor);
    await assertOneAlertPerExcursion(scenario, sensor);
  }
  await assertDuePushesSent(scenario);
}
