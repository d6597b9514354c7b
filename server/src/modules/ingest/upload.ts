import type { ParsedReading } from './parseReading.js';

export interface DeviceIdentity {
  sensorId: string;
  deviceKeyHash: string;
}

/** One request's readings. */
export interface Upload extends DeviceIdentity {
  readings: { input: unknown; parsed: ParsedReading }[];
}
