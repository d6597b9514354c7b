import { createScale, getValueAxis, type ValueAxis } from '~/features/History/chartAxes';
import type { ChartSeries } from '~/features/History/chartSeries';

export const CHART_HEIGHT = 188;

/** The space around the plot, for the axis labels and the dots at its edge. */
export const CHART_PADDING = { top: 10, right: 4, bottom: 26, left: 34 };

export const PLOT_BOTTOM = CHART_HEIGHT - CHART_PADDING.bottom;

export const PLOT_HEIGHT = PLOT_BOTTOM - CHART_PADDING.top;

export interface ChartLayout {
  series: ChartSeries;
  width: number;
  valueAxis: ValueAxis;
  getX(time: number): number;
  getY(value: number): number;
  getTime(x: number): number;
}

export function createChartLayout(series: ChartSeries, width: number): ChartLayout {
  const valueAxis = getValueAxis(series);
  const times = [series.period.from, series.period.to] as const;
  const edges = [CHART_PADDING.left, width - CHART_PADDING.right] as const;
  return {
    series,
    width,
    valueAxis,
    getX: createScale(times, edges),
    getY: createScale(valueAxis.domain, [PLOT_BOTTOM, CHART_PADDING.top]),
    getTime: createScale(edges, times),
  };
}
