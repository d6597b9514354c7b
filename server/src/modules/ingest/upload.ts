import type { ReadingRow } from '../alertEngine/rowFormats.js';
import type { FieldRejectionReason, RejectionReason } from './ingest.schemas.js';

export interface DeviceIdentity {
  sensorId: string;
  deviceKeyHash: string;
}

export interface ValidReading extends ReadingRow {
  fieldReasons?: FieldRejectionReason[];
}

/** One request. */
export interface Upload extends DeviceIdentity {
  /** The request's `readings`, as sent. */
  inputs: unknown[];
  /** For each input, the reading or why it is invalid. */
  readings: (ValidReading | RejectionReason)[];
}
