import type { ReadingValues } from '../alertEngine/rules/types.js';
import type { FieldRejectionReason, IngestResult, RejectionReason } from './ingest.schemas.js';
import type { Upload } from './upload.js';

export interface Rejection {
  input: unknown;
  reason: RejectionReason | FieldRejectionReason;
}

export interface ClassifiedUpload extends Omit<IngestResult, 'acceptedCount' | 'serverTime'> {
  newReadings: ReadingValues[];
  /** What goes on record: the rejected readings, and the invalid fields of the new ones. */
  rejections: Rejection[];
}

function haveSameValues(a: ReadingValues, b: ReadingValues): boolean {
  return (
    a.temperature === b.temperature &&
    a.humidity === b.humidity &&
    a.battery === b.battery &&
    a.signal === b.signal
  );
}

/** `knownReadings` holds the sensor's readings by `at`. The new readings are added to it. */
export function classifyReadings(
  upload: Upload,
  knownReadings: Map<number, ReadingValues>
): ClassifiedUpload {
  const result: ClassifiedUpload = {
    newReadings: [],
    duplicateCount: 0,
    rejectedReadings: [],
    rejections: [],
  };
  function rejectReading(index: number, input: unknown, reason: RejectionReason): void {
    result.rejectedReadings.push({ index, reason });
    result.rejections.push({ input, reason });
  }

  for (const [index, { input, parsed }] of upload.readings.entries()) {
    if (!parsed.values) {
      rejectReading(index, input, parsed.reason);
      continue;
    }
    const known = knownReadings.get(parsed.values.at);
    if (!known) {
      knownReadings.set(parsed.values.at, parsed.values);
      result.newReadings.push(parsed.values);
      for (const reason of parsed.fieldReasons) result.rejections.push({ input, reason });
    } else if (haveSameValues(known, parsed.values)) {
      result.duplicateCount += 1;
    } else {
      rejectReading(index, input, 'conflict');
    }
  }
  return result;
}
