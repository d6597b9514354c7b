import type { EntityManager } from 'typeorm';
import { RowFormat } from '../../database/rowFormat.js';
import type { Statement } from '../../database/runStatements.js';
import { READING_FORMAT, type ReadingRow, type WithSensorId } from '../alertEngine/rowFormats.js';
import type { Rejection } from './classifyReadings.js';

const MAX_PAYLOAD_LENGTH = 500;

type ReadingKey = Pick<ReadingRow, 'sensorId' | 'at'>;

const KEY_FORMAT = new RowFormat<ReadingKey>({ sensorId: 'uuid', at: 'time' });

const REJECTION_FORMAT = new RowFormat<WithSensorId<{ reason: string; payload: string }>>({
  sensorId: 'uuid',
  reason: 'text',
  payload: 'text',
});

const FIND_READINGS_SQL = `
  SELECT ${READING_FORMAT.buildSelectList('reading')}
  FROM ${KEY_FORMAT.input} JOIN reading USING (sensor_id, at)`;

const INSERT_READINGS_SQL = `
  INSERT INTO reading (${READING_FORMAT.columnList}) SELECT * FROM ${READING_FORMAT.input}`;

const INSERT_REJECTIONS_SQL = `
  INSERT INTO rejected_reading (${REJECTION_FORMAT.columnList}, received_at)
  SELECT input.*, $${REJECTION_FORMAT.columnCount + 1} FROM ${REJECTION_FORMAT.input}`;

/** Omits nested values, because JSON.stringify overflows the stack on deep nesting. */
function formatPayload(input: unknown): string {
  const json = JSON.stringify(input, (_key, value: unknown) =>
    value !== input && value instanceof Object ? '[nested value]' : value
  );
  return json.slice(0, MAX_PAYLOAD_LENGTH);
}

export async function findReadings(
  manager: EntityManager,
  keys: ReadingKey[]
): Promise<ReadingRow[]> {
  if (keys.length === 0) return [];
  return manager.query(FIND_READINGS_SQL, KEY_FORMAT.createParameters(keys));
}

export function createReadingInserts(rows: ReadingRow[]): Statement[] {
  return READING_FORMAT.createStatements(INSERT_READINGS_SQL, rows);
}

export function createRejectionInserts(rejections: Rejection[], receivedAt: Date): Statement[] {
  const rows = rejections.map(({ sensorId, reason, input }) => ({
    sensorId,
    reason,
    payload: formatPayload(input),
  }));
  return REJECTION_FORMAT.createStatements(INSERT_REJECTIONS_SQL, rows, [receivedAt]);
}
