import {
  advanceStatus,
  createLimitChangeSamples,
  createLimitSamples,
  EMPTY_STATUS,
} from './samples.js';
import type { ReadingHistory, ReadingValues, Sample, SensorSettings } from './types.js';

/**
 * Returns the samples of the stored and the late readings, each judged by the limits at its time,
 * and of the changes of limits among them, oldest first.
 */
export function createHistorySamples(
  history: ReadingHistory,
  lateReadings: ReadingValues[],
  currentSettings: SensorSettings
): Sample[] {
  const readings = [...history.readings, ...lateReadings].sort((a, b) => a.at - b.at);
  const [firstPeriod, ...changes] = history.limitPeriods;
  const lastAt = history.includesNewestReading ? Infinity : (readings.at(-1)?.at ?? -Infinity);
  // The sort is stable, so a change precedes a reading of the same time.
  const events = [
    ...changes.map(limits => ({ at: limits.validFrom, limits })).filter(({ at }) => at <= lastAt),
    ...readings,
  ].sort((a, b) => a.at - b.at);

  const samples: Sample[] = [];
  let settings = { ...currentSettings, ...firstPeriod };
  let status = EMPTY_STATUS;
  for (const event of events) {
    if ('limits' in event) {
      settings = { ...currentSettings, ...event.limits };
      samples.push(...createLimitChangeSamples(status, event.at, settings));
    } else {
      samples.push(...createLimitSamples(status, event, settings));
      status = advanceStatus(status, event, settings);
    }
  }
  return samples;
}
