import { formatDateTime } from '~/common/format/dates';
import { formatDuration } from '~/common/format/durations';
import { i18n } from '~/common/translations/i18n';
import type { Language } from '~/common/translations/languages';
import { formatMeasuredValue, formatMetricValue } from '~/features/History/formatMetric';
import { getGapDurationMs } from '~/features/History/gaps';
import type { History, Metric } from '~/features/History/History';
import { findLimitsAt, getLimitSpans } from '~/features/History/limits';
import { getMean, sumBuckets } from '~/features/History/statistics';

export interface ChartFinding {
  kind: 'aboveFor' | 'belowFor' | 'noDataFor';
  text: string;
}

/** The time spent above the limit, below it and without data, where there is any. */
export function getChartFindings(
  language: Language,
  history: History,
  metric: Metric
): ChartFinding[] {
  const { durationAboveMs, durationBelowMs } = sumBuckets(history.items, metric);
  const durations = [
    ['aboveFor', durationAboveMs],
    ['belowFor', durationBelowMs],
    ['noDataFor', getGapDurationMs(history, metric)],
  ] as const;
  return durations
    .filter(([, durationMs]) => durationMs > 0)
    .map(([kind, durationMs]) => ({
      kind,
      text: i18n.t(`chart.${kind}`, {
        lng: language,
        ns: 'sensor',
        duration: formatDuration(language, durationMs),
      }),
    }));
}

export function formatChartStatistics(
  language: Language,
  history: History,
  metric: Metric
): Record<'min' | 'average' | 'max', string> {
  const statistics = sumBuckets(history.items, metric);
  const limitSpans = getLimitSpans(history, metric);
  const formatExtreme = (value: number | null, at: string | null): string =>
    formatMeasuredValue(
      language,
      metric,
      value,
      findLimitsAt(limitSpans, Date.parse(at ?? history.to))
    );
  return {
    min: formatExtreme(statistics.min, statistics.minAt),
    average: formatMetricValue(language, metric, getMean(statistics)),
    max: formatExtreme(statistics.max, statistics.maxAt),
  };
}

/** The chart in words, for screen readers. */
export function describeChart(language: Language, history: History, metric: Metric): string {
  const t = i18n.getFixedT(language, ['sensor', 'common']);
  const statistics = sumBuckets(history.items, metric);
  const subject = {
    metric: t(`common:metric.${metric}`),
    period: t('common:format.range', {
      from: formatDateTime(language, history.from, history.to),
      to: formatDateTime(language, history.to, history.to),
    }),
  };
  if (statistics.count === 0) return t('chart.emptySummary', subject);

  const summary = t('chart.summary', {
    ...subject,
    ...formatChartStatistics(language, history, metric),
  });
  return [summary, ...getChartFindings(language, history, metric).map(({ text }) => text)].join(
    '. '
  );
}
