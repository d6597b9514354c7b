import { memo, useId, type ReactElement } from 'react';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { Curve, Point, VictoryLine, VictoryScatter } from 'victory-native';

import { COLORS } from '~/common/constants/colors';
import type { ChartPoint } from '~/features/History/chartSeries';
import { findLimitsAt, getBreach } from '~/features/History/limits';

import { CHART_HEIGHT, CHART_PADDING, PLOT_HEIGHT, type ChartLayout } from './ChartLayout';
import { ChartPath } from './ChartPath';
import { LimitBands } from './LimitBands';

const CURVE = <Curve pathComponent={<ChartPath />} />;
const POINT = <Point pathComponent={<ChartPath />} />;

/** A denser line is drawn thinner, so that its cycles stay apart. */
const MAX_POINT_COUNT_FOR_THICK_LINE = 150;

interface ChartPlotProps {
  layout: ChartLayout;
}

function toDatum({ time, value }: ChartPoint): { x: number; y: number } {
  return { x: time, y: value };
}

export const ChartPlot = memo(function ChartPlot({ layout }: ChartPlotProps): ReactElement {
  const breachClipId = useId();
  const { series, valueAxis, width, getX, getY } = layout;
  const { period, segments, gaps, limitSpans } = series;
  const plotProps = {
    standalone: false,
    width,
    height: CHART_HEIGHT,
    padding: CHART_PADDING,
    domain: {
      x: [period.from, period.to] as [number, number],
      y: [...valueAxis.domain] as [number, number],
    },
  };

  const isBreach = ({ time, value }: ChartPoint): boolean =>
    getBreach(value, findLimitsAt(limitSpans, time)) !== null;
  // A null value breaks the line.
  const lineData = segments.flatMap(segment => [
    ...segment.map(toDatum),
    { x: segment.at(-1)?.time, y: null },
  ]);
  const strokeWidth = lineData.length > MAX_POINT_COUNT_FOR_THICK_LINE ? 1.5 : 2;
  // A lone reading has no line, and a lone breach may be too slight to colour one.
  const dots = segments.flatMap(segment =>
    segment.filter(
      (point, index) =>
        segment.length === 1 ||
        (isBreach(point) &&
          ![segment[index - 1], segment[index + 1]].some(other => other && isBreach(other)))
    )
  );

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {valueAxis.ticks.map(({ value }) => (
        <Line
          key={value}
          x1={getX(period.from)}
          x2={getX(period.to)}
          y1={getY(value)}
          y2={getY(value)}
          stroke={COLORS.border}
        />
      ))}
      <LimitBands layout={layout} breachClipId={breachClipId} />
      {gaps.map(({ from, to }) => (
        <Rect
          key={from}
          x={getX(from)}
          y={CHART_PADDING.top}
          width={getX(to) - getX(from)}
          height={PLOT_HEIGHT}
          fill={COLORS.border}
        />
      ))}
      {lineData.length > 0 && (
        <VictoryLine
          {...plotProps}
          data={lineData}
          dataComponent={CURVE}
          groupComponent={<G />}
          style={{ data: { stroke: COLORS.accent, strokeWidth } }}
        />
      )}
      {segments.flat().some(isBreach) && (
        <G clipPath={`url(#${breachClipId})`}>
          <VictoryLine
            {...plotProps}
            data={lineData}
            dataComponent={CURVE}
            groupComponent={<G />}
            style={{
              data: { stroke: COLORS.danger, strokeWidth: strokeWidth + 0.75 },
            }}
          />
        </G>
      )}
      {dots.length > 0 && (
        <VictoryScatter
          {...plotProps}
          data={dots.map(point => ({ ...toDatum(point), isBreach: isBreach(point) }))}
          dataComponent={POINT}
          size={2.5}
          style={{
            data: { fill: ({ datum }) => (datum.isBreach ? COLORS.danger : COLORS.accent) },
          }}
        />
      )}
    </Svg>
  );
});
