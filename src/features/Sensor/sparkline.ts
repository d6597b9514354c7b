import { DAY_MS, MINUTE_MS } from '~/common/constants/time';

import type { ChartPoint } from '../History/chartSeries';
import type { Period } from '../History/History';
import type { SensorStatus } from './Sensor';
import type { SparklineResponse } from './sensorApi';

export interface Sparkline {
  /** The end of its 24 h, on the server's clock. */
  to: number;
  intervalMs: number;
  points: { time: number; min: number; max: number }[];
}

export interface SparklineSeries {
  period: Period;
  segments: ChartPoint[][];
}

/** Has an entry for each of `sensorIds`, so that an omitted sensor is not requested again. */
export function parseSparklines(
  { to, intervalMin, items }: SparklineResponse,
  sensorIds: string[]
): Record<string, Sparkline> {
  const pointsBySensorId = new Map(items.map(({ sensorId, points }) => [sensorId, points]));
  return Object.fromEntries(
    sensorIds.map(sensorId => [
      sensorId,
      {
        to: Date.parse(to),
        intervalMs: intervalMin * MINUTE_MS,
        points: (pointsBySensorId.get(sensorId) ?? []).map(({ start, min, max }) => ({
          time: Date.parse(start),
          min,
          max,
        })),
      },
    ])
  );
}

/** An interval shows its midpoint, unless it left the limits: then it shows that extreme. */
function getIntervalValues(min: number, max: number, sensor: SensorStatus): number[] {
  if (min < sensor.tempMin && max > sensor.tempMax) return [min, max];
  if (max > sensor.tempMax) return [max];
  return min < sensor.tempMin ? [min] : [(min + max) / 2];
}

/** The line ends at the sensor's newest reading, which may be newer than `sparkline`. */
export function buildSparklineSeries(sparkline: Sparkline, sensor: SensorStatus): SparklineSeries {
  const points = sparkline.points.flatMap(({ time, min, max }) =>
    getIntervalValues(min, max, sensor).map((value, index) => ({
      time: time + (index * sparkline.intervalMs) / 2,
      value,
    }))
  );
  const newestTime = sensor.lastReadingAt ? Date.parse(sensor.lastReadingAt) : 0;
  if (sensor.temperature !== null && newestTime > (points.at(-1)?.time ?? 0)) {
    points.push({ time: newestTime, value: sensor.temperature });
  }

  const to = Math.max(sparkline.to, newestTime);
  const period = { from: to - DAY_MS, to };
  const maxStepMs = sparkline.intervalMs + sensor.offlineAfterMin * MINUTE_MS;
  const segments: ChartPoint[][] = [];
  for (const point of points.filter(({ time }) => time >= period.from)) {
    const segment = segments.at(-1);
    if (segment && point.time - (segment.at(-1)?.time ?? 0) <= maxStepMs) segment.push(point);
    else segments.push([point]);
  }
  return { period, segments };
}
