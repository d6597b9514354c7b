import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';

import type { ChartSeries } from './chartSeries';

export type Interval = readonly [number, number];

export interface ValueTick {
  value: number;
  isLimit: boolean;
}

export interface ValueAxis {
  domain: Interval;
  /** In ascending order. */
  ticks: ValueTick[];
}

/** Both are fractions of the axis length. */
const DOMAIN_MARGIN = 0.12;
const MIN_TICK_DISTANCE = 0.11;

/** Returns the linear function that maps `domain` to `range`. */
export function createScale(domain: Interval, range: Interval): (value: number) => number {
  const ratio = (range[1] - range[0]) / (domain[1] - domain[0] || 1);
  return value => range[0] + (value - domain[0]) * ratio;
}

/** A whole number, and on a wide axis a multiple of 5. */
function getMiddleTick(lower: number, upper: number): number {
  const step = upper - lower > 10 ? 5 : 1;
  return Math.round((lower + upper) / 2 / step) * step;
}

/** Covers every point and limit. Where labels would collide, the newest limits take precedence. */
export function getValueAxis({ segments, limitSpans }: ChartSeries): ValueAxis {
  const limits = [...limitSpans]
    .reverse()
    .flatMap(({ min, max }) => [max, min])
    .filter(limit => limit !== null);
  const values = [...limits, ...segments.flat().map(point => point.value)];
  if (values.length === 0) return { domain: [0, 1], ticks: [] };

  const lowest = values.reduce((a, b) => Math.min(a, b));
  const highest = values.reduce((a, b) => Math.max(a, b));
  const margin = Math.max((highest - lowest) * DOMAIN_MARGIN, 0.5);
  const bottom = Math.floor(lowest - margin);
  const top = Math.ceil(highest + margin);
  const [upper = top, lower = bottom] = limits;

  const ticks: ValueTick[] = [];
  for (const value of [...limits, bottom, top, getMiddleTick(lower, upper)]) {
    const isClear = ticks.every(
      tick => Math.abs(tick.value - value) >= (top - bottom) * MIN_TICK_DISTANCE
    );
    if (isClear) ticks.push({ value, isLimit: limits.includes(value) });
  }
  return { domain: [bottom, top], ticks: ticks.sort((a, b) => a.value - b.value) };
}

/** Returns `tickCount` evenly spaced times, from the start of the period to its end. */
export function getTimeTicks({ period }: ChartSeries, tickCount: number): number[] {
  const getTime = createScale([0, tickCount - 1], [period.from, period.to]);
  return Array.from({ length: tickCount }, (_, index) => Math.round(getTime(index)));
}

/** Returns evenly spaced local midnights inside the period, counted back from the last one. */
export function getDayTicks({ period }: ChartSeries, intervalCount: number): number[] {
  const step = Math.ceil(differenceInCalendarDays(period.to, period.from) / intervalCount);
  return eachDayOfInterval({ start: period.from, end: period.to })
    .map(midnight => midnight.getTime())
    .filter(time => time >= period.from)
    .filter((_, index, midnights) => (midnights.length - 1 - index) % step === 0);
}
