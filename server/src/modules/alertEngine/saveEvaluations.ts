import { randomUUID } from 'node:crypto';
import type { EntityManager } from 'typeorm';
import { RowFormat } from '../../database/rowFormat.js';
import { runStatements, type Statement } from '../../database/runStatements.js';
import type { StoredSensor } from './loadSensors.js';
import { ALERT_FORMAT, STATUS_FORMAT, type WithSensorId } from './rowFormats.js';
import type { AlertValues, SensorSnapshot } from './rules/types.js';

export interface Evaluation {
  stored: StoredSensor;
  result: SensorSnapshot;
}

interface AlertChange {
  row: WithSensorId<AlertValues> & { id: string };
  /** Undefined for a new alert. */
  stored: AlertValues | undefined;
}

// $1 holds the sensor ids. With the join alone, the planner reads the whole table for each batch.
const UPDATE_STATUSES_SQL = `
  UPDATE sensor_status SET ${STATUS_FORMAT.buildAssignments([
    'temperature',
    'humidity',
    'battery',
    'signal',
    'lastReadingAt',
    'readingState',
    'lastHumidityAt',
    'humidityMissingSince',
    'limitsChangedAt',
    'pastAlarmAt',
  ])}
  FROM ${STATUS_FORMAT.input}
  WHERE sensor_status.sensor_id = input.sensor_id AND sensor_status.sensor_id = ANY ($1::uuid[])`;

// Keeps what users set: the acknowledgement, and the time of a manual resolution.
const UPDATE_ALERTS_SQL = `
  UPDATE alert SET ${ALERT_FORMAT.buildAssignments([
    'value',
    'peakValue',
    'threshold',
    'startedAt',
    'lastBreachAt',
    'recoveringSince',
    'normalSince',
    'endedAt',
    'endReason',
    'notifiedAt',
  ])},
    resolved_at = CASE WHEN alert.resolved_by IS NULL THEN input.resolved_at ELSE alert.resolved_at END,
    status = CASE WHEN input.resolved_at IS NULL THEN alert.status ELSE 'resolved' END
  FROM ${ALERT_FORMAT.input} WHERE alert.id = input.id`;

const INSERT_ALERTS_SQL = `
  INSERT INTO alert (${ALERT_FORMAT.columnList}, status, raised_at)
  SELECT input.*, CASE WHEN resolved_at IS NULL THEN 'open' ELSE 'resolved' END,
    $${ALERT_FORMAT.columnCount + 1}
  FROM ${ALERT_FORMAT.input}`;

const ID_FORMAT = new RowFormat<{ id: string }>({ id: 'uuid' });

const INSERT_EXTENDED_EVENTS_SQL = `
  INSERT INTO alert_event (alert_id, type, at) SELECT id, 'extended', $2 FROM ${ID_FORMAT.input}`;

function listAlertChanges({ stored, result }: Evaluation): AlertChange[] {
  const storedAlerts = new Map(stored.alerts.map(alert => [alert.id, alert]));
  return result.alerts
    .filter(alert => alert !== storedAlerts.get(alert.id))
    .map(alert => ({
      row: { ...alert, id: alert.id ?? randomUUID(), sensorId: stored.id },
      stored: storedAlerts.get(alert.id),
    }));
}

function isExtended({ row, stored }: AlertChange): boolean {
  if (!stored) return false;
  return row.startedAt < stored.startedAt || (row.endedAt ?? 0) > (stored.endedAt ?? Infinity);
}

function isNewlyNotified({ row, stored }: AlertChange): boolean {
  return row.notifiedAt !== (stored?.notifiedAt ?? null);
}

/** Returns what writes the rules' changes, and the ids of the alerts whose first push is due. */
export function createEvaluationStatements(
  evaluations: Evaluation[],
  now: Date
): { statements: Statement[]; dueAlertIds: string[] } {
  const statuses = evaluations
    .filter(({ stored, result }) => result.status !== stored.status)
    .map(({ stored, result }) => ({ ...result.status, sensorId: stored.id }));
  const changes = evaluations.flatMap(listAlertChanges);
  const updatedRows = changes.filter(({ stored }) => stored).map(({ row }) => row);
  const newRows = changes.filter(({ stored }) => !stored).map(({ row }) => row);
  const extendedRows = changes.filter(isExtended).map(({ row }) => row);
  return {
    statements: [
      ...STATUS_FORMAT.createStatements(UPDATE_STATUSES_SQL, statuses),
      // In this order, because a unique index allows one ongoing alert a metric and severity.
      ...ALERT_FORMAT.createStatements(UPDATE_ALERTS_SQL, updatedRows),
      ...ALERT_FORMAT.createStatements(INSERT_ALERTS_SQL, newRows, [now]),
      ...ID_FORMAT.createStatements(INSERT_EXTENDED_EVENTS_SQL, extendedRows, [now]),
    ],
    dueAlertIds: changes.filter(isNewlyNotified).map(({ row }) => row.id),
  };
}

/** Writes what the rules changed, and returns the ids of the alerts whose first push is due. */
export async function saveEvaluations(
  manager: EntityManager,
  evaluations: Evaluation[],
  now: Date
): Promise<string[]> {
  const { statements, dueAlertIds } = createEvaluationStatements(evaluations, now);
  await runStatements(manager, statements);
  return dueAlertIds;
}
