import { randomUUID } from 'node:crypto';
import { Between, Not, type EntityManager } from 'typeorm';
import { DAY_MS, MINUTE_MS } from '../../src/clock.js';
import { runStatements } from '../../src/database/runStatements.js';
import { Alert } from '../../src/modules/alert/alert.entity.js';
import { AlertAction } from '../../src/modules/alert/alertAction.entity.js';
import { lockAndLoadSensors } from '../../src/modules/alertEngine/loadSensors.js';
import {
  evaluateOfflineDeadline,
  evaluateReadings,
} from '../../src/modules/alertEngine/rules/evaluate.js';
import type { ReadingValues, SensorSnapshot } from '../../src/modules/alertEngine/rules/types.js';
import { saveEvaluations } from '../../src/modules/alertEngine/saveEvaluations.js';
import { createReadingInserts } from '../../src/modules/ingest/readingStore.js';
import { User } from '../../src/modules/user/user.entity.js';
import { simulateReading } from '../simulator/climateModel.js';
import { DEMO_HISTORY_DAYS, type DemoDevice } from './demoFleet.js';
import { findIncidentAt, getIncidentPeriod } from './incidents.js';

const READING_INTERVAL_MS = 5 * MINUTE_MS;
const ACKNOWLEDGE_DELAY_MS = 6 * MINUTE_MS;
const NOTE_DELAY_MS = 18 * MINUTE_MS;

interface Period {
  fromMs: number;
  untilMs: number;
}

/** Runs the alert rules and the offline check at each reading's time, as a live server would. */
function replayPeriod(
  device: DemoDevice,
  initialSnapshot: SensorSnapshot,
  { fromMs, untilMs }: Period,
  nowMs: number
): { snapshot: SensorSnapshot; readings: ReadingValues[] } {
  const readings: ReadingValues[] = [];
  let snapshot = initialSnapshot;
  const firstAtMs = fromMs - (fromMs % READING_INTERVAL_MS) + READING_INTERVAL_MS;
  for (let atMs = firstAtMs; atMs <= untilMs; atMs += READING_INTERVAL_MS) {
    const incident = findIncidentAt(device, atMs, nowMs);
    if (incident?.isSilent) {
      snapshot = evaluateOfflineDeadline(snapshot, null, atMs);
      continue;
    }
    const { temperature, humidity, lastReadingAt } = snapshot.status;
    const previous = { at: lastReadingAt ?? atMs, temperature, humidity };
    const reading = simulateReading(device, atMs, incident, previous);
    readings.push(reading);
    snapshot = evaluateReadings(snapshot, [reading], null, atMs);
  }
  return { snapshot, readings };
}

async function respondToIncidents(
  manager: EntityManager,
  sensorId: string,
  device: DemoDevice,
  backfilled: Period,
  nowMs: number
): Promise<void> {
  const user = await manager.findOneByOrFail(User, { email: device.customer.users[0].email });
  for (const incident of device.incidents ?? []) {
    const { fromMs, untilMs } = getIncidentPeriod(incident, nowMs);
    if (!incident.note || fromMs < backfilled.fromMs) continue;
    const alert = await manager.findOneBy(Alert, {
      sensorId,
      severity: Not('warning'),
      startedAt: Between(new Date(fromMs), new Date(Math.min(untilMs, nowMs))),
    });
    if (!alert || alert.acknowledgedAt) continue;

    await manager.update(Alert, alert.id, {
      status: alert.resolvedAt ? 'resolved' : 'acknowledged',
      acknowledgedBy: user.id,
      acknowledgedAt: new Date(alert.startedAt.getTime() + ACKNOWLEDGE_DELAY_MS),
    });
    const writtenAt = new Date(alert.startedAt.getTime() + NOTE_DELAY_MS);
    await manager.insert(AlertAction, {
      id: randomUUID(),
      alertId: alert.id,
      userId: user.id,
      note: incident.note,
      createdAt: writtenAt,
      receivedAt: writtenAt,
    });
  }
}

/** Adds what happened between the sensor's last reading and `until`. It queues no push. */
export async function backfillSensor(
  manager: EntityManager,
  sensorId: string,
  device: DemoDevice,
  until: Date,
  now: Date
): Promise<void> {
  const [stored] = await lockAndLoadSensors(manager, [sensorId]);
  if (!stored) throw new Error(`Sensor ${sensorId} is not in service.`);
  const nowMs = now.getTime();
  // One interval earlier, so that a chart of the whole history does not start with a gap.
  const historyStartMs = nowMs - DEMO_HISTORY_DAYS * DAY_MS - READING_INTERVAL_MS;
  const fromMs = Math.max(stored.status.lastReadingAt ?? 0, historyStartMs);
  const period = { fromMs, untilMs: until.getTime() };

  const { snapshot, readings } = replayPeriod(device, stored, period, nowMs);
  const rows = readings.map(reading => ({ sensorId, ...reading }));
  await runStatements(manager, createReadingInserts(rows));
  await saveEvaluations(manager, [{ stored, result: snapshot }], now);
  await manager.update(Alert, { sensorId, raisedAt: now }, { raisedAt: () => 'started_at' });
  await respondToIncidents(manager, sensorId, device, period, nowMs);
}
