import { MINUTE_MS } from '../../src/clock.js';
import { Alert } from '../../src/modules/alert/alert.entity.js';
import type { TestServer } from './testServer.js';

export interface StoredReading {
  at: Date | string;
  temperature: number;
  humidity?: number | null;
  battery?: number;
}

/** Writes readings straight to the table, so the status and the alerts do not change. */
export async function insertReadings(
  { manager }: TestServer,
  sensor: { id: string },
  readings: StoredReading[]
) {
  await manager.query(
    `INSERT INTO reading (sensor_id, at, temperature, humidity, battery)
     SELECT $1, at, temperature, humidity, battery
     FROM json_populate_recordset(NULL::reading, $2)`,
    [sensor.id, JSON.stringify(readings)]
  );
}

/** Readings of 5 °C from `from` to `to`, both included. */
export function createSteadyReadings(from: string, to: string, intervalMin = 5): StoredReading[] {
  const intervalMs = Math.round(intervalMin * MINUTE_MS);
  const length = Math.floor((Date.parse(to) - Date.parse(from)) / intervalMs) + 1;
  return Array.from({ length }, (_, index) => ({
    at: new Date(Date.parse(from) + index * intervalMs),
    temperature: 5,
  }));
}

/** Writes an open critical alert that has ended straight to the table. */
export function insertAlert(
  { manager, clock }: TestServer,
  sensor: { id: string },
  values: Partial<Alert> = {}
) {
  return manager.save(
    manager.create(Alert, {
      sensorId: sensor.id,
      severity: 'critical',
      metric: 'temperature',
      status: 'open',
      direction: 'above',
      value: 9,
      peakValue: 10.4,
      threshold: 8,
      startedAt: clock.now(),
      lastBreachAt: clock.now(),
      endedAt: clock.now(),
      raisedAt: clock.now(),
      ...values,
    })
  );
}
