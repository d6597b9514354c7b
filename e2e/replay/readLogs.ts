import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

const READINGS_SUFFIX = '.readings.csv';

export interface LogReading {
  at: Date;
  temperature: number;
  humidity?: number;
}

/** The logger's own summary of a UTC day. */
export interface DailySummary {
  date: string;
  minTemperature: number;
  maxTemperature: number;
  meanTemperature: number;
  minutesBelow: number;
  minutesAbove: number;
}

/** The content of `<name>.expected.json`. */
export interface ExpectedResults {
  tempMin: number;
  tempMax: number;
  readingCount: number;
  minTemperature: number;
  maxTemperature: number;
  outOfRangeCount: number;
  meanKineticTemperature?: { value: number; tolerance: number };
  dailySummaries?: DailySummary[];
  dailyTolerance?: {
    minTemperature: number;
    maxTemperature: number;
    meanTemperature: number;
    durationMinutes: number;
  };
}

export interface Log {
  name: string;
  /** In the order of the file. */
  readings: LogReading[];
  expected: ExpectedResults;
}

function readReadings(filePath: string): LogReading[] {
  const { data, errors } = Papa.parse<{ at: string; temperature: string; humidity?: string }>(
    readFileSync(filePath, 'utf8'),
    { header: true, skipEmptyLines: true }
  );
  if (errors[0]) throw new Error(`${filePath}, row ${errors[0].row}: ${errors[0].message}`);
  return data.map(({ at, temperature, humidity }) => ({
    at: new Date(at),
    temperature: parseFloat(temperature),
    humidity: humidity ? parseFloat(humidity) : undefined,
  }));
}

/** Reads each pair of `<name>.readings.csv` and `<name>.expected.json`. Throws if there is none. */
export function readLogs(directory: string): Log[] {
  const names = readdirSync(directory)
    .filter(fileName => fileName.endsWith(READINGS_SUFFIX))
    .map(fileName => path.basename(fileName, READINGS_SUFFIX));
  if (names.length === 0) throw new Error(`${directory} has no file named *${READINGS_SUFFIX}.`);

  return names.map(name => ({
    name,
    readings: readReadings(path.join(directory, `${name}${READINGS_SUFFIX}`)),
    expected: JSON.parse(readFileSync(path.join(directory, `${name}.expected.json`), 'utf8')),
  }));
}
