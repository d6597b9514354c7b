import type { ReadingRow } from '../alertEngine/rowFormats.js';
import type { FieldRejectionReason, IngestResult, RejectionReason } from './ingest.schemas.js';
import type { Upload } from './upload.js';

export interface Rejection {
  sensorId: string;
  input: unknown;
  reason: RejectionReason | FieldRejectionReason;
}

export interface ClassifiedUpload extends Omit<IngestResult, 'acceptedCount' | 'serverTime'> {
  newReadings: ReadingRow[];
  /** What goes on record: the rejected readings, and the invalid fields of the new ones. */
  rejections: Rejection[];
}

function haveSameValues(a: ReadingRow, b: ReadingRow): boolean {
  return (
    a.temperature === b.temperature &&
    a.humidity === b.humidity &&
    a.battery === b.battery &&
    a.signal === b.signal
  );
}

/** `knownReadings` holds the sensor's readings by `at`. The new readings are added to it. */
export function classifyReadings(
  { sensorId, inputs, readings }: Upload,
  knownReadings: Map<number, ReadingRow>
): ClassifiedUpload {
  const result: ClassifiedUpload = {
    newReadings: [],
    duplicateCount: 0,
    rejectedReadings: [],
    rejections: [],
  };
  function recordRejection(index: number, reason: Rejection['reason']): void {
    result.rejections.push({ sensorId, input: inputs[index], reason });
  }
  function rejectReading(index: number, reason: RejectionReason): void {
    result.rejectedReadings.push({ index, reason });
    recordRejection(index, reason);
  }

  readings.forEach((reading, index) => {
    if (typeof reading === 'string') return rejectReading(index, reading);
    const known = knownReadings.get(reading.at);
    if (!known) {
      knownReadings.set(reading.at, reading);
      result.newReadings.push(reading);
      reading.fieldReasons?.forEach(reason => recordRejection(index, reason));
    } else if (haveSameValues(known, reading)) {
      result.duplicateCount += 1;
    } else {
      rejectReading(index, 'conflict');
    }
  });
  return result;
}
