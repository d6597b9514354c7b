import { formatDateTime } from '~/common/format/dates';
import { formatDuration } from '~/common/format/durations';
import { i18n } from '~/common/translations/i18n';
import type { Language } from '~/common/translations/languages';
import { formatMetricValue } from '~/features/History/formatMetric';
import { getGapDurationMs } from '~/features/History/gaps';
import type { History, Metric } from '~/features/History/History';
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
    min: formatMetricValue(language, metric, statistics.min),
    average: formatMetricValue(language, metric, getMean(statistics)),
    max: formatMetricValue(language, metric, statistics.max),
  });
  return [summary, ...getChartFindings(language, history, metric).map(({ text }) => text)].join(
    '. '
  );
}
