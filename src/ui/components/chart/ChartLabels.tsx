import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '~/common/constants/colors';
import { SPACING } from '~/common/constants/sizes';
import { DAY_MS } from '~/common/constants/time';
import { formatShortDate, formatTime } from '~/common/format/dates';
import { formatNumber } from '~/common/format/numbers';
import { isolateLeftToRight } from '~/common/format/text';
import { getDayTicks, getTimeTicks } from '~/features/History/chartAxes';
import type { Metric } from '~/features/History/History';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { Text } from '~/ui/presentation/Text';

import { CHART_PADDING, PLOT_BOTTOM, PLOT_HEIGHT, type ChartLayout } from './ChartLayout';

const AXIS_UNITS = { temperature: '°', humidity: '%' };

const VALUE_LABEL_HEIGHT = 20;
const TIME_LABEL_WIDTH = 64;
const MARKER_LABEL_WIDTH = 96;
const MIN_LABELLED_GAP_WIDTH = 16;
const MIN_WIDTH_FOR_FIVE_TICKS = 300;
/** A date is wider than a time. */
const MAX_DAY_INTERVAL_COUNT = 4;

export interface ChartMarker {
  /** Epoch milliseconds. */
  time: number;
  label: string;
}

interface ChartLabelsProps {
  layout: ChartLayout;
  metric: Metric;
  endsNow: boolean;
  marker?: ChartMarker;
}

/** Labels are native text over the plot, because react-native-svg does not join Arabic letters. */
export function ChartLabels({ layout, metric, endsNow, marker }: ChartLabelsProps): ReactElement {
  const { t } = useTranslation('sensor');
  const language = useLanguage();
  const { series, valueAxis, width, getX, getY } = layout;
  const { from, to } = series.period;
  const tickCount = width >= MIN_WIDTH_FOR_FIVE_TICKS ? 5 : 3;
  const hasDayTicks = to - from > 2 * DAY_MS;
  const formatTick = hasDayTicks ? formatShortDate : formatTime;
  // The end of the period has its own label, which the others must stay clear of.
  const ticks = (
    hasDayTicks
      ? getDayTicks(series, Math.min(tickCount, MAX_DAY_INTERVAL_COUNT))
      : getTimeTicks(series, tickCount)
  ).filter(time => getX(to) - getX(time) >= TIME_LABEL_WIDTH);
  ticks.push(to);

  return (
    <View style={StyleSheet.absoluteFill}>
      {valueAxis.ticks.map(({ value, isLimit }) => (
        <View key={value} style={[styles.valueTick, { top: getY(value) - VALUE_LABEL_HEIGHT / 2 }]}>
          <Text variant="micro" weight="regular" color={isLimit ? 'danger' : 'textSecondary'}>
            {isolateLeftToRight(language, formatNumber(language, value) + AXIS_UNITS[metric])}
          </Text>
        </View>
      ))}
      {ticks.map((time, index) => {
        const isLast = index === ticks.length - 1;
        return (
          <View
            key={index}
            style={[
              styles.tick,
              isLast ? styles.lastTick : { left: getX(time) - TIME_LABEL_WIDTH / 2 },
            ]}
          >
            <Text variant="micro" weight="regular" color="textSecondary" numberOfLines={1}>
              {isLast && endsNow ? t('chart.now') : formatTick(language, time)}
            </Text>
          </View>
        );
      })}
      {series.gaps
        .filter(gap => getX(gap.to) - getX(gap.from) >= MIN_LABELLED_GAP_WIDTH)
        .map(gap => (
          <View
            key={gap.from}
            style={[styles.gap, { left: getX((gap.from + gap.to) / 2) - PLOT_HEIGHT / 2 }]}
          >
            <Text variant="micro" weight="regular" color="textSecondary">
              {t('chart.noData')}
            </Text>
          </View>
        ))}
      {marker && (
        <View style={[styles.marker, { left: getX(marker.time) - MARKER_LABEL_WIDTH }]}>
          <Text variant="micro">{marker.label}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // It reaches into the card's padding, which leaves room for "−17.5°" at a large text size.
  valueTick: {
    position: 'absolute',
    left: -SPACING.lg,
    width: CHART_PADDING.left + SPACING.md,
    height: VALUE_LABEL_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  tick: {
    position: 'absolute',
    top: PLOT_BOTTOM + SPACING.xs,
    width: TIME_LABEL_WIDTH,
    height: CHART_PADDING.bottom - SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lastTick: { right: 0, alignItems: 'flex-end' },
  gap: {
    position: 'absolute',
    top: CHART_PADDING.top,
    width: PLOT_HEIGHT,
    height: PLOT_HEIGHT,
    padding: SPACING.sm,
    alignItems: 'flex-end',
    justifyContent: 'center',
    transform: [{ rotate: '-90deg' }],
  },
  marker: {
    position: 'absolute',
    top: CHART_PADDING.top,
    width: MARKER_LABEL_WIDTH,
    height: PLOT_HEIGHT,
    padding: SPACING.xs,
    alignItems: 'flex-end',
    borderRightWidth: 1,
    borderRightColor: COLORS.textSecondary,
  },
});
