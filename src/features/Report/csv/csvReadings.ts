import { formatDatePattern } from '~/common/format/dates';
import type { Language } from '~/common/translations/languages';
import { METRICS } from '~/features/History/History';

import { generateReadingRows } from '../readingRows';
import type { ReportContext } from '../Report';
import { formatUtcOffset, getTranslator } from '../reportFormat';
import { isHourly } from '../reportLimits';
import { hasExcursion, type PeriodSummary, type SensorSummary } from '../summarizeSensor';
import { convertToMinutes, formatCsvTime, roundToHundredths, type CsvRow } from './csvCells';
import { formatMetricLabel } from './csvSummary';

const STATISTICS = ['mean', 'min', 'max'] as const;

function getStatisticLabels(language: Language): string[] {
  const t = getTranslator(language);
  return METRICS.flatMap(metric =>
    STATISTICS.map(key => `${formatMetricLabel(language, metric)}: ${t(`statistics.${key}`)}`)
  );
}

function getStatisticValues(row: PeriodSummary): CsvRow {
  return METRICS.flatMap(metric => STATISTICS.map(key => roundToHundredths(row[metric][key])));
}

export function* generateDayRows(language: Language, sensors: SensorSummary[]): Generator<CsvRow> {
  const t = getTranslator(language);
  const durationLabels = (['timeBelow', 'timeAbove', 'noData'] as const).map(key =>
    t('csv.inMinutes', { label: t(`statistics.${key}`) })
  );
  yield [t('days.title')];
  yield [t('facts.sensor'), t('days.date'), ...getStatisticLabels(language), ...durationLabels];
  for (const { sensor, days } of sensors) {
    for (const day of days) {
      const { durationBelowMs, durationAboveMs, durationMissingMs } = day.temperature;
      yield [
        sensor.name,
        formatDatePattern('en', day.period.from, 'yyyy-MM-dd'),
        ...getStatisticValues(day),
        ...[durationBelowMs, durationAboveMs, durationMissingMs].map(convertToMinutes),
      ];
    }
  }
}

export function* generateReadingCsvRows(
  { language, period, isDailyOnly }: ReportContext,
  sensors: SensorSummary[]
): Generator<CsvRow> {
  const t = getTranslator(language);
  if (isDailyOnly) {
    yield [t('readings.omitted')];
    return;
  }
  const isHourlyTable = isHourly(period);
  const outOfRange = t('result.out_of_range');
  const valueLabels = isHourlyTable
    ? getStatisticLabels(language)
    : METRICS.map(metric => formatMetricLabel(language, metric));
  yield [t(isHourlyTable ? 'readings.hourlyTitle' : 'readings.title')];
  yield [
    t('facts.sensor'),
    t('readings.time'),
    t('readings.utcOffset'),
    ...valueLabels,
    t('result.title'),
  ];

  for (const summary of sensors) {
    for (const row of generateReadingRows(summary)) {
      yield [
        summary.sensor.name,
        formatCsvTime(row.period.from),
        formatUtcOffset(row.period.from),
        ...(isHourlyTable ? getStatisticValues(row) : METRICS.map(metric => row[metric].max)),
        METRICS.some(metric => hasExcursion(row[metric])) ? outOfRange : null,
      ];
    }
  }
}
