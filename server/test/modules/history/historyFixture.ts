import type { NewSensor } from '../../../src/modules/sensor/insertSensor.js';
import { createSensorFixture } from '../../support/sensorFixture.js';
import { insertReadings, type StoredReading } from '../../support/storedRecords.js';
import type { TestServer } from '../../support/testServer.js';
import { formatIsoTime } from '../../support/timeOfDay.js';

interface Statistics {
  count: number;
  min: number | null;
  max: number | null;
  durationMs: number;
  durationAboveMs: number;
  durationBelowMs: number;
}

export interface HistoryBody {
  items: {
    start: string;
    temperature: Statistics & { mktSum: number };
    humidity: Statistics | null;
  }[];
  gaps: { from: string; to: string }[];
  limits: { validFrom: string; tempMax: number }[];
}

export function createReadings(temperatureByTime: Record<string, number>): StoredReading[] {
  return Object.entries(temperatureByTime).map(([time, temperature]) => ({
    at: formatIsoTime(time),
    temperature,
  }));
}

/** A sensor with stored readings, and requests for its history, by default of 10:00 to 11:00. */
export async function createHistoryFixture(
  server: TestServer,
  readings: StoredReading[],
  sensorValues: Partial<NewSensor> = {}
) {
  const { sensor, user } = await createSensorFixture(server, sensorValues);
  await insertReadings(server, sensor, readings);

  function requestHistory(query: Record<string, string> = {}) {
    const defaults = {
      from: formatIsoTime('10:00'),
      to: formatIsoTime('11:00'),
      resolution: 'reading',
    };
    const search = new URLSearchParams({ ...defaults, ...query });
    return server.sendAs(user, 'get', `/sensors/${sensor.id}/history?${search}`);
  }

  async function getHistory(query: Record<string, string> = {}): Promise<HistoryBody> {
    const response = await requestHistory(query);
    if (!response.ok) throw new Error(`The history request failed: ${response.text}`);
    return response.body;
  }

  return { sensor, requestHistory, getHistory };
}

export function listDurationsMin({ items }: HistoryBody) {
  return items.map(({ temperature }) => temperature.durationMs / 60_000);
}

export function sumTemperatureField(
  { items }: HistoryBody,
  field: 'count' | 'durationMs' | 'durationAboveMs' | 'durationBelowMs' | 'mktSum'
) {
  return items.reduce((total, { temperature }) => total + temperature[field], 0);
}
