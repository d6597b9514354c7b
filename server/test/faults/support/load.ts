import { setTimeout } from 'node:timers/promises';
import { onTestFinished } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../../src/clock.js';
import type { Scenario } from './scenario.js';
import { NORMAL_TEMPERATURE, WARM_TEMPERATURE, type TestSensor } from './testSensor.js';
import { waitUntil } from './waitUntil.js';

const SENSOR_COUNT = 8;
const UPLOAD_INTERVAL_MS = 100;
const REPLY_TIMEOUT_MS = 1000;
const READING_INTERVAL_MS = 5 * MINUTE_MS;

/** The readings start this far back, so that none is in the future after a test's 10 min. */
const HISTORY_MS = 30 * DAY_MS;

/** An excursion of 2 readings, then a recovery that is long enough to end its alert. */
const CYCLE = [WARM_TEMPERATURE, WARM_TEMPERATURE, ...Array(6).fill(NORMAL_TEMPERATURE)];

/**
 * Starts sensors that go in and out of range. Each repeats a reading until it gets a 200, and
 * sends it to all the running servers at once, so that these race for it.
 */
export async function startLoad(scenario: Scenario) {
  const offlineAfterMin = (2 * HISTORY_MS) / MINUTE_MS;
  const sensors = await scenario.createSensors(SENSOR_COUNT, { offlineAfterMin });
  const startTime = Date.now() - HISTORY_MS;
  let state: 'running' | 'stopping' | 'aborted' = 'running';
  onTestFinished(() => void (state = 'aborted'));

  async function runSensor(sensor: TestSensor, cycleOffset: number) {
    while (state !== 'aborted') {
      const index = sensor.confirmedReadings.size;
      const reading = {
        at: new Date(startTime + index * READING_INTERVAL_MS),
        temperature: CYCLE[(index + cycleOffset) % CYCLE.length],
      };
      const uploads = scenario.listServers().map(server => sensor.upload(server, [reading]));
      await Promise.race([...uploads, setTimeout(REPLY_TIMEOUT_MS)]);
      await setTimeout(UPLOAD_INTERVAL_MS);
      // An unconfirmed reading may be stored, so the sensor stops only after a confirmed one.
      if (state === 'stopping' && sensor.confirmedReadings.size > index) return;
    }
  }
  const sensorLoops = sensors.map(runSensor);

  return {
    listReplies: () => sensors.flatMap(sensor => sensor.replies),

    /** Resolves once every sensor has had a further excursion confirmed. */
    async waitForCycle() {
      const targets = sensors.map(sensor => ({
        sensor,
        readingCount: sensor.confirmedReadings.size + CYCLE.length,
      }));
      await waitUntil(() =>
        targets.every(({ sensor, readingCount }) => sensor.confirmedReadings.size >= readingCount)
      );
    },

    async stop() {
      state = 'stopping';
      await Promise.all(sensorLoops);
    },
  };
}
