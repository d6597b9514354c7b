import type { EntityManager } from 'typeorm';
import { loadHistory } from './loadHistory.js';
import type { StoredSensor } from './loadSensors.js';
import { evaluateReadings, isLateReading } from './rules/evaluate.js';
import type { ReadingValues } from './rules/types.js';
import type { Evaluation } from './saveEvaluations.js';

/** Call it before `newReadings` are inserted. It queries the database only if some are late. */
export async function evaluateUpload(
  manager: EntityManager,
  sensor: StoredSensor,
  newReadings: ReadingValues[],
  now: Date
): Promise<Evaluation> {
  const readings = newReadings.toSorted((a, b) => a.at - b.at);
  const lateTimes = readings
    .filter(reading => isLateReading(reading, sensor.status))
    .map(({ at }) => at);
  if (lateTimes.length === 0) {
    return { stored: sensor, result: evaluateReadings(sensor, readings, null, now.getTime()) };
  }
  const { history, resolvedAlerts } = await loadHistory(manager, sensor, lateTimes);
  const stored = { ...sensor, alerts: [...sensor.alerts, ...resolvedAlerts] };
  return { stored, result: evaluateReadings(stored, readings, history, now.getTime()) };
}
