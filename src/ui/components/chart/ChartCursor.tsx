import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { COLORS } from '~/common/constants/colors';
import { RADIUS, SPACING } from '~/common/constants/sizes';
import { formatRecentTime } from '~/common/format/dates';
import { joinWithDots } from '~/common/format/text';
import { findNearestPoint } from '~/features/History/chartSeries';
import { formatMeasuredValue } from '~/features/History/formatMetric';
import type { Metric } from '~/features/History/History';
import { findLimitsAt } from '~/features/History/limits';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { useServerNow } from '~/ui/hooks/useServerNow';
import { Text } from '~/ui/presentation/Text';

import { CHART_HEIGHT, CHART_PADDING, PLOT_HEIGHT, type ChartLayout } from './ChartLayout';

const DOT_SIZE = 10;
const SNAP_DISTANCE = 12;
const DRAG_THRESHOLD = 6;
const SCROLL_THRESHOLD = 12;

interface ChartCursorProps {
  layout: ChartLayout;
  metric: Metric;
}

/** Shows the reading under a finger. A vertical drag still scrolls the screen. */
export function ChartCursor({ layout, metric }: ChartCursorProps): ReactElement {
  const language = useLanguage();
  const now = useServerNow();
  const [touchX, setTouchX] = useState<number | null>(null);
  const [tooltipWidth, setTooltipWidth] = useState(0);
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
        .onBegin(event => setTouchX(event.x))
        .onUpdate(event => setTouchX(event.x))
        .onFinalize(() => setTouchX(null)),
    []
  );

  const { series, width, getX, getY, getTime } = layout;
  const point =
    touchX === null
      ? null
      : findNearestPoint(series, getTime(touchX), getTime(SNAP_DISTANCE) - getTime(0));
  const x = point ? getX(point.time) : 0;
  const y = point ? getY(point.value) : 0;

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {point && (
          <>
            <View style={[styles.line, { left: x }]} />
            <View style={[styles.dot, { left: x - DOT_SIZE / 2, top: y - DOT_SIZE / 2 }]} />
            <View
              onLayout={event => setTooltipWidth(event.nativeEvent.layout.width)}
              style={[
                styles.tooltip,
                {
                  transform: [
                    {
                      translateX: Math.max(Math.min(x - tooltipWidth / 2, width - tooltipWidth), 0),
                    },
                  ],
                },
              ]}
            >
              <Text variant="caption" weight="bold" color="onAccent">
                {joinWithDots([
                  formatMeasuredValue(
                    language,
                    metric,
                    point.value,
                    findLimitsAt(series.limitSpans, point.time)
                  ),
                  formatRecentTime(language, point.time, now),
                ])}
              </Text>
            </View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: CHART_PADDING.top,
    width: 1,
    height: PLOT_HEIGHT,
    backgroundColor: COLORS.textSecondary,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.text,
  },
  // Above the plot, where neither the finger nor the tooltip hides the line.
  tooltip: {
    position: 'absolute',
    bottom: CHART_HEIGHT - CHART_PADDING.top,
    left: 0,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: COLORS.text,
  },
});
