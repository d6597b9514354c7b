import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { buildChartSeries } from '~/features/History/chartSeries';
import type { History, Metric } from '~/features/History/History';
import { useLanguage } from '~/ui/hooks/useLanguage';

import { ChartCursor } from './ChartCursor';
import { ChartLabels, type ChartMarker } from './ChartLabels';
import { CHART_HEIGHT, createChartLayout } from './ChartLayout';
import { ChartPlot } from './ChartPlot';
import { describeChart } from './describeChart';

/** Each column keeps two points, which comes to about one point for each point of width. */
const COLUMN_COUNT = 144;

// Time runs left to right in Arabic too.
const CHART_STYLE = { height: CHART_HEIGHT, direction: 'ltr' } as const;

interface HistoryChartProps {
  history: History;
  metric: Metric;
  /** Labels the end of the time axis "Now". */
  endsNow?: boolean;
  /** A labelled vertical line, such as the start of an alert. */
  marker?: ChartMarker;
}

export function HistoryChart({
  history,
  metric,
  endsNow = false,
  marker,
}: HistoryChartProps): ReactElement {
  const language = useLanguage();
  const [width, setWidth] = useState(0);
  const layout = useMemo(
    () => width > 0 && createChartLayout(buildChartSeries(history, metric, COLUMN_COUNT), width),
    [history, metric, width]
  );

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={describeChart(language, history, metric)}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={CHART_STYLE}
    >
      {layout && (
        <>
          <ChartPlot layout={layout} />
          <ChartLabels layout={layout} metric={metric} endsNow={endsNow} marker={marker} />
          <ChartCursor layout={layout} metric={metric} />
        </>
      )}
    </View>
  );
}
