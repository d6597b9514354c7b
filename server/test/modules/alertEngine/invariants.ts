import fc from 'fast-check';
import { expect } from 'vitest';
import { MINUTE_MS } from '../../../src/clock.js';
import type { LimitColumns } from '../../../src/modules/sensor/limitColumns.js';
import { parseTime } from '../../support/timeOfDay.js';

export const PROPERTY_SEED = 20270110;
export const HUMIDITY_LIMITS = { humMin: 35, humMax: 65 };

export type GeneratedReading = {
  at: Date;
  temperature: number;
  humidity: number | null;
};

interface CheckedAlert {
  metric: string;
  severity: string;
  direction: string | null;
  peakValue: number | null;
  startedAt: number | Date;
  endedAt: number | Date | null;
  resolvedAt: number | Date | null;
  notifiedAt: number | Date | null;
}

/** Runs of one value, so that recoveries, gaps and missing humidity are all frequent. */
const runArbitrary = fc.record({
  length: fc.integer({ min: 1, max: 5 }),
  intervalMin: fc.constantFrom(1, 5, 5, 10, 31),
  temperature: fc.constantFrom(5, 5, 5, 7.5, 8, 8.01, 12, 2, 1.99, -3),
  humidity: fc.constantFrom(50, 50, 65, 70, 20, null, null),
});

/** Oldest first, and all within 26 hours from midnight of the test day. */
export const readingsArbitrary: fc.Arbitrary<GeneratedReading[]> = fc
  .array(runArbitrary, { minLength: 2, maxLength: 10 })
  .map(runs => {
    let time = parseTime('00:00');
    return runs.flatMap(({ length, intervalMin, ...values }) =>
      Array.from({ length }, () => ({ at: new Date((time += intervalMin * MINUTE_MS)), ...values }))
    );
  });

export function splitIntoBatches<Item>(items: Item[]): fc.Arbitrary<Item[][]> {
  const { length } = items;
  return fc
    .uniqueArray(fc.integer({ min: 1, max: length }), { maxLength: length })
    .map(indexes => [...new Set([0, ...indexes, length])].sort((a, b) => a - b))
    .map(bounds => bounds.slice(1).map((end, index) => items.slice(bounds[index], end)));
}

function shuffleItems<Item>(items: Item[]): fc.Arbitrary<Item[]> {
  return fc.shuffledSubarray(items, { minLength: items.length });
}

/** Shuffles either the single readings, or the consecutive parts of a backlog. */
export function shuffleIntoBatches<Item>(items: Item[]): fc.Arbitrary<Item[][]> {
  return fc.oneof(
    shuffleItems(items).chain(splitIntoBatches),
    splitIntoBatches(items).chain(shuffleItems)
  );
}

/** Written without the rules' own classification, so that it is an independent check. */
function listBreaches(reading: GeneratedReading, limits: LimitColumns) {
  return [
    { metric: 'temperature', value: reading.temperature, min: limits.tempMin, max: limits.tempMax },
    { metric: 'humidity', value: reading.humidity, min: limits.humMin, max: limits.humMax },
  ].flatMap(({ metric, value, min, max }) => {
    if (value === null || min === null || max === null || (value >= min && value <= max)) return [];
    return [{ metric, value, direction: value > max ? 'above' : 'below' }];
  });
}

function findCriticalAlerts(alerts: CheckedAlert[], breach: { metric: string; direction: string }) {
  return alerts.filter(
    ({ severity, metric, direction }) =>
      severity === 'critical' && metric === breach.metric && direction === breach.direction
  );
}

export function expectReadingCovered(
  reading: GeneratedReading,
  limits: LimitColumns,
  alerts: CheckedAlert[]
) {
  for (const breach of listBreaches(reading, limits)) {
    const selectPeak = breach.direction === 'above' ? Math.max : Math.min;
    const isCovered = findCriticalAlerts(alerts, breach).some(
      ({ startedAt, endedAt, peakValue }) =>
        startedAt <= reading.at &&
        reading.at <= (endedAt ?? Infinity) &&
        selectPeak(Number(peakValue), breach.value) === peakValue
    );
    if (!isCovered) expect.fail(`${breach.metric} at ${reading.at.toISOString()} has no alert`);
  }
}

export function expectNewestReadingSounds(
  reading: GeneratedReading,
  limits: LimitColumns,
  alerts: CheckedAlert[]
) {
  for (const breach of listBreaches(reading, limits)) {
    const ongoingAlert = findCriticalAlerts(alerts, breach).find(({ endedAt }) => endedAt === null);
    expect(ongoingAlert?.notifiedAt, `the ongoing ${breach.metric} alert sounded`).toBeTruthy();
  }
}

export function expectAlertsConsistent(alerts: CheckedAlert[]) {
  const ongoingMetrics = alerts
    .filter(({ endedAt }) => endedAt === null)
    .map(alert => alert.metric);
  expect(ongoingMetrics, 'one ongoing alert a metric').toEqual([...new Set(ongoingMetrics)]);
  const unorderedAlerts = alerts.filter(
    ({ startedAt, endedAt, resolvedAt }) =>
      startedAt > (endedAt ?? Infinity) || (endedAt ?? Infinity) > (resolvedAt ?? Infinity)
  );
  expect(unorderedAlerts, 'start, end and resolution in order').toEqual([]);
}
