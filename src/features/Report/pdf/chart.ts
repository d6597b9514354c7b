import { CONTENT_WIDTH } from '~/common/constants/print';
import { formatNumber } from '~/common/format/numbers';
import { isolateText } from '~/common/format/text';
import type { Language } from '~/common/translations/languages';

import { createScale, getValueAxis, type Interval, type ValueTick } from '../../History/chartAxes';
import { buildChartSeries, type ChartPoint, type ChartSeries } from '../../History/chartSeries';
import type { Metric, Period } from '../../History/History';
import { findLimitsAt, getBreach, type LimitSpan } from '../../History/limits';
import { formatMetricName, getTranslator, METRIC_UNITS } from '../reportFormat';
import type { SensorSummary } from '../summarizeSensor';
import type { Block } from './blocks';
import { getCalendarTicks } from './chartTimeTicks';
import { createHtml, type Html } from './html';
import { formatTableValue } from './values';

const HEIGHTS = { temperature: 220, humidity: 150 };

const LEFT = 40;
const RIGHT = CONTENT_WIDTH - 1;
const TOP = 12;
const TIME_AXIS_HEIGHT = 22;

/** The distance from the chart's edges within which a centred label would be cut off. */
const LABEL_MARGIN = 38;

interface Plot {
  getX: (time: number) => number;
  getY: (value: number) => number;
  bottom: number;
}

const roundPosition = (position: number): number => Math.round(position * 10) / 10;

function getTextAnchor(x: number): string {
  return x > RIGHT - LABEL_MARGIN ? 'end' : 'middle';
}

function renderRectangle(
  className: string,
  [left, right]: Interval,
  [top, bottom]: Interval
): Html {
  const width = roundPosition(Math.max(right - left, 1));
  return createHtml`<rect class="${className}" x="${left}" y="${top}" width="${width}" height="${roundPosition(bottom - top)}"/>`;
}

function renderBand({ from, to, min, max }: LimitSpan, { getX, getY, bottom }: Plot): Html {
  if (min === null && max === null) return createHtml``;
  const y: Interval = [max === null ? TOP : getY(max), min === null ? bottom : getY(min)];
  return renderRectangle('band', [getX(from), getX(to)], y);
}

function renderLimitLines({ from, to, min, max }: LimitSpan, { getX, getY }: Plot): Html[] {
  return [min, max]
    .filter(limit => limit !== null)
    .map(limit => createHtml`<path class="limit" d="M${getX(from)} ${getY(limit)}H${getX(to)}"/>`);
}

/** The regions beyond the limits, in which the line is drawn thick and red. */
function renderBreachRegions({ from, to, min, max }: LimitSpan, plot: Plot): Html {
  const x: Interval = [plot.getX(from), plot.getX(to)];
  const above = max !== null && renderRectangle('', x, [0, plot.getY(max)]);
  const below = min !== null && renderRectangle('', x, [plot.getY(min), plot.bottom]);
  return createHtml`${above}${below}`;
}

function renderGap(language: Language, { from, to }: Period, { getX, bottom }: Plot): Html {
  const [left, right] = [getX(from), getX(to)];
  const label =
    right - left > 2 * LABEL_MARGIN &&
    createHtml`<text x="${(left + right) / 2}" y="${(TOP + bottom) / 2 - 6}" text-anchor="middle">${getTranslator(language)('statistics.noData')}</text>`;
  return createHtml`${renderRectangle('gap', [left, right], [TOP, bottom])}${label}`;
}

function renderValueTick(label: string, { value, isLimit }: ValueTick, { getY }: Plot): Html {
  const y = getY(value);
  return createHtml`<path class="grid" d="M${LEFT} ${y}H${RIGHT}"/><text class="${isLimit ? 'limit-label' : ''}" x="${LEFT - 5}" y="${y + 3}" text-anchor="end">${label}</text>`;
}

function renderTimeTick(label: string, x: number, { bottom }: Plot): Html {
  return createHtml`<path class="grid" d="M${x} ${TOP}V${bottom + 4}"/><text x="${x}" y="${bottom + 15}" text-anchor="${getTextAnchor(x)}">${isolateText(label)}</text>`;
}

function renderDot(className: string, { time, value }: ChartPoint, { getX, getY }: Plot): Html {
  return createHtml`<circle class="${className}" cx="${getX(time)}" cy="${getY(value)}" r="2.2"/>`;
}

function renderLine({ segments, limitSpans }: ChartSeries, plot: Plot, clipId: string): Html {
  const path = segments
    .filter(segment => segment.length > 1)
    .map(segment => segment.map(({ time, value }) => `${plot.getX(time)} ${plot.getY(value)}`))
    .map(positions => `M${positions.join('L')}`)
    .join('');
  const dots = segments
    .filter(segment => segment.length === 1)
    .flat()
    .map(point => {
      const isBreach = getBreach(point.value, findLimitsAt(limitSpans, point.time)) !== null;
      return renderDot(isBreach ? 'breach-dot' : 'dot', point, plot);
    });
  const regions = limitSpans.map(span => renderBreachRegions(span, plot));
  return createHtml`<clipPath id="${clipId}">${regions}</clipPath><path class="line" d="${path}"/><path class="line breach-line" clip-path="url(#${clipId})" d="${path}"/>${dots}`;
}

function renderExtremes(
  language: Language,
  summary: SensorSummary,
  metric: Metric,
  plot: Plot
): Html[] {
  const { min, minAt, minBreach, max, maxAt, maxBreach } = summary[metric];
  const extremes = [
    { value: max, at: maxAt, breach: maxBreach, labelOffset: -6 },
    { value: min === max ? null : min, at: minAt, breach: minBreach, labelOffset: 13 },
  ];
  return extremes.flatMap(({ value, at, breach, labelOffset }) => {
    if (value === null || at === null) return [];
    const point = { time: Date.parse(at), value };
    const x = plot.getX(point.time);
    const label = formatTableValue(language, value, summary.fractionDigits[metric], breach);
    return [
      renderDot(breach ? 'breach-dot' : 'dot', point, plot),
      createHtml`<text class="${breach ? 'limit-label' : 'value-label'}" x="${x}" y="${plot.getY(value) + labelOffset}" text-anchor="${x < LEFT + LABEL_MARGIN ? 'start' : getTextAnchor(x)}">${label}</text>`,
    ];
  });
}

/** The time axis runs left to right in both languages. */
export function createChart(language: Language, summary: SensorSummary, metric: Metric): Block {
  const height = HEIGHTS[metric];
  const bottom = height - TIME_AXIS_HEIGHT;
  const series = buildChartSeries(summary.history, metric, RIGHT - LEFT);
  const { period, gaps, limitSpans } = series;
  const { domain, ticks } = getValueAxis(series);
  const scaleTime = createScale([period.from, period.to], [LEFT, RIGHT]);
  const scaleValue = createScale(domain, [bottom, TOP]);
  const plot: Plot = {
    getX: time => roundPosition(scaleTime(time)),
    getY: value => roundPosition(scaleValue(value)),
    bottom,
  };

  const layers = [
    ...limitSpans.map(span => renderBand(span, plot)),
    ...gaps.map(gap => renderGap(language, gap, plot)),
    ...ticks.map(tick =>
      renderValueTick(`${formatNumber('en', tick.value)}${METRIC_UNITS[metric]}`, tick, plot)
    ),
    ...getCalendarTicks(language, period).map(({ time, label }) =>
      renderTimeTick(label, plot.getX(time), plot)
    ),
    ...limitSpans.flatMap(span => renderLimitLines(span, plot)),
    renderLine(series, plot, `breach-${metric}-${summary.sensor.sensorId}`),
    ...renderExtremes(language, summary, metric, plot),
  ];
  return {
    height,
    html: createHtml`<svg class="chart" role="img" aria-label="${formatMetricName(language, metric)}" width="${CONTENT_WIDTH}" height="${height}">${layers}</svg>`,
  };
}
