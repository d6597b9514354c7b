import { HOUR_MS, MINUTE_MS } from '../../src/clock.js';
import type { DemoSensor, Incident } from './demoTypes.js';

export function getIncidentPeriod(
  { startedHoursAgo, durationMin = Infinity }: Incident,
  serverStartMs: number
): { fromMs: number; untilMs: number } {
  const fromMs = serverStartMs - startedHoursAgo * HOUR_MS;
  return { fromMs, untilMs: fromMs + durationMin * MINUTE_MS };
}

export function findIncidentAt(
  sensor: DemoSensor,
  atMs: number,
  serverStartMs: number
): Incident | undefined {
  return sensor.incidents?.find(incident => {
    const { fromMs, untilMs } = getIncidentPeriod(incident, serverStartMs);
    return atMs >= fromMs && atMs < untilMs;
  });
}
