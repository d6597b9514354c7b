import { groupBy } from '~/common/groupBy';

import { getMetricGaps } from './gaps';
import { parsePeriod, type Bucket, type History, type Metric, type Period } from './History';
import { getLimitSpans, type LimitSpan } from './limits';

/** A real reading: never an average. */
export interface ChartPoint {
  /** Epoch milliseconds. */
  time: number;
  value: number;
}

export interface ChartSeries {
  period: Period;
  /** The runs of points between gaps. A segment with one point is drawn as a dot. */
  segments: ChartPoint[][];
  gaps: Period[];
  limitSpans: LimitSpan[];
}

function orderExtremes(lowest: ChartPoint, highest: ChartPoint): ChartPoint[] {
  if (lowest.time === highest.time) return [lowest];
  return lowest.time < highest.time ? [lowest, highest] : [highest, lowest];
}

function getExtremePoints(statistics: Bucket[Metric]): ChartPoint[] {
  if (!statistics) return [];
  const { min, minAt, max, maxAt } = statistics;
  if (min === null || minAt === null || max === null || maxAt === null) return [];
  return orderExtremes(
    { time: Date.parse(minAt), value: min },
    { time: Date.parse(maxAt), value: max }
  );
}

function splitAtGaps(points: ChartPoint[], gaps: Period[]): ChartPoint[][] {
  let precedingGapCount = 0;
  const segments = groupBy(points, ({ time }) => {
    while ((gaps[precedingGapCount]?.to ?? Infinity) <= time) precedingGapCount++;
    return precedingGapCount;
  });
  return [...segments.values()];
}

/** Keeps the first and last point, and the lowest and highest one of each `columnMs`. */
function downsamplePoints(points: ChartPoint[], columnMs: number): ChartPoint[] {
  const columns = groupBy(points, ({ time }) => Math.floor(time / columnMs));
  const extremes = [...columns.values()].flatMap(column =>
    orderExtremes(
      column.reduce((lowest, point) => (point.value < lowest.value ? point : lowest)),
      column.reduce((highest, point) => (point.value > highest.value ? point : highest))
    )
  );
  return [...new Set([...points.slice(0, 1), ...extremes, ...points.slice(-1)])];
}

/** Reduces a history of any resolution to about two points for each of `columnCount` columns. */
export function buildChartSeries(
  history: History,
  metric: Metric,
  columnCount: number
): ChartSeries {
  const period = parsePeriod(history);
  const gaps = getMetricGaps(history, metric);
  const points = history.items.flatMap(bucket => getExtremePoints(bucket[metric]));
  const columnMs = Math.max((period.to - period.from) / columnCount, 1);
  return {
    period,
    segments: splitAtGaps(points, gaps).map(segment => downsamplePoints(segment, columnMs)),
    gaps,
    limitSpans: getLimitSpans(history, metric),
  };
}

/** Returns the point closest to `time`. Inside a gap, only one within `toleranceMs` counts. */
export function findNearestPoint(
  { segments, gaps }: ChartSeries,
  time: number,
  toleranceMs: number
): ChartPoint | null {
  let nearest: ChartPoint | null = null;
  for (const point of segments.flat()) {
    if (!nearest || Math.abs(point.time - time) < Math.abs(nearest.time - time)) nearest = point;
  }
  const isInGap = gaps.some(gap => gap.from <= time && time <= gap.to);
  return nearest && isInGap && Math.abs(nearest.time - time) > toleranceMs ? null : nearest;
}
