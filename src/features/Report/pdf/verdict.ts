import { formatTemperature } from '~/common/format/numbers';
import type { Language } from '~/common/translations/languages';
import { formatMetricValue } from '~/features/History/formatMetric';
import { hasLimits } from '~/features/History/limits';

import { needsNote } from '../../Alert/Alert';
import type { Metric } from '../../History/History';
import type { ReportContext } from '../Report';
import { formatReportDuration, formatShare, getMetrics, getTranslator } from '../reportFormat';
import type { SensorSummary, Verdict } from '../summarizeSensor';
import { addSpaceAbove, createParagraph, createText, type Block } from './blocks';

function describeExcursions(language: Language, summary: SensorSummary, metric: Metric): string[] {
  const t = getTranslator(language);
  const { min, minBreach, max, maxBreach, durationAboveMs, durationBelowMs } = summary[metric];
  const sides = [
    { breach: 'above', durationMs: durationAboveMs, peak: maxBreach === 'above' ? max : null },
    { breach: 'below', durationMs: durationBelowMs, peak: minBreach === 'below' ? min : null },
  ] as const;

  return sides
    .filter(({ durationMs, peak }) => durationMs > 0 || peak !== null)
    .map(({ breach, durationMs, peak }) => {
      const duration = formatReportDuration(language, Math.max(durationMs, 1), 'genitive');
      const sentence = t(`verdict.${metric}_${breach}`, { duration });
      if (peak === null) return sentence;
      const value = formatMetricValue(language, metric, peak, summary.fractionDigits[metric]);
      return `${sentence} ${t(`verdict.peak_${breach}`, { value })}`;
    });
}

function describeMissingData(language: Language, summary: SensorSummary): string[] {
  const t = getTranslator(language);
  const { temperature, humidity, limitSpans, period } = summary;
  const sentences: string[] = [];
  if (temperature.durationMissingMs > 0) {
    const duration = formatReportDuration(language, temperature.durationMissingMs, 'genitive');
    const share = formatShare(language, temperature.durationMissingMs, period);
    sentences.push(t('verdict.temperatureMissing', { duration, share }));
  }
  if (hasLimits(limitSpans.humidity) && humidity.durationMs < temperature.durationMs) {
    const duration = formatReportDuration(language, humidity.durationMissingMs, 'genitive');
    sentences.push(t('verdict.humidityMissing', { duration }));
  }
  return sentences;
}

function describeReadingRange(language: Language, summary: SensorSummary): string[] {
  const { temperature, fractionDigits, verdict } = summary;
  if (verdict === 'out_of_range' || temperature.count === 0) return [];
  const min = formatTemperature(language, temperature.min, fractionDigits.temperature);
  const max = formatTemperature(language, temperature.max, fractionDigits.temperature);
  return [getTranslator(language)('verdict.readingRange', { min, max })];
}

function describeNotes(language: Language, alertCount: number, unnotedCount: number): string {
  const t = getTranslator(language);
  if (unnotedCount === 0) return t('verdict.allNoted', { count: alertCount });
  if (unnotedCount === alertCount) return t('verdict.noneNoted');
  return t('verdict.someUnnoted', { unnotedCount });
}

function describeAlerts(context: ReportContext, sensors: SensorSummary[]): string[] {
  const t = getTranslator(context.language);
  if (!context.includeAlerts) return [t('verdict.alertsOmitted')];
  const alerts = sensors.flatMap(sensor => sensor.alerts);
  const alertCount = alerts.filter(({ severity }) => severity === 'critical').length;
  const caveats = context.isFromCache ? [t('alerts.onlySaved')] : [];
  if (alertCount === 0) return caveats;
  const noteStatus = describeNotes(context.language, alertCount, alerts.filter(needsNote).length);
  return [`${t('verdict.criticalAlerts', { count: alertCount })} ${noteStatus}`, ...caveats];
}

function createVerdictBox(verdict: Verdict, title: string, sentences: string[]): Block {
  const paragraphs = [
    createParagraph('verdict', title),
    ...sentences.map(sentence => createParagraph('lead', sentence)),
  ];
  const variants = {
    out_of_range: 'alarmingVerdict',
    in_range: 'passingVerdict',
    incomplete: 'verdict',
    no_data: 'verdict',
  } as const;
  return addSpaceAbove(createText(paragraphs, variants[verdict]), 10);
}

function formatVerdict({ language, isFromCache }: ReportContext, verdict: Verdict): string {
  // Offline, the server may well have readings that this phone lacks.
  const key = verdict === 'no_data' && isFromCache ? 'noSavedData' : verdict;
  return getTranslator(language)(`verdict.${key}`);
}

export function createSensorVerdict(context: ReportContext, summary: SensorSummary): Block {
  const { language } = context;
  return createVerdictBox(summary.verdict, formatVerdict(context, summary.verdict), [
    ...getMetrics(summary).flatMap(metric => describeExcursions(language, summary, metric)),
    ...(summary.hasUncachedExcursion ? [getTranslator(language)('verdict.uncachedExcursion')] : []),
    ...describeReadingRange(language, summary),
    ...describeMissingData(language, summary),
    ...describeAlerts(context, [summary]),
  ]);
}

function getOverallVerdict(sensors: SensorSummary[]): Verdict {
  const verdicts = new Set(sensors.map(({ verdict }) => verdict));
  if (verdicts.has('out_of_range')) return 'out_of_range';
  const [verdict] = verdicts;
  return verdict && verdicts.size === 1 ? verdict : 'incomplete';
}

export function createOverallVerdict(context: ReportContext, sensors: SensorSummary[]): Block {
  const t = getTranslator(context.language);
  const verdict = getOverallVerdict(sensors);
  const sensorCount = sensors.length;
  const outOfRangeCount = sensors.filter(sensor => sensor.verdict === 'out_of_range').length;
  const incompleteCount = sensors.filter(
    sensor => describeMissingData(context.language, sensor).length > 0
  ).length;

  const title =
    verdict === 'out_of_range'
      ? t('verdict.someOutOfRange', { affectedCount: outOfRangeCount, sensorCount })
      : formatVerdict(context, verdict);
  const incompleteText = t('verdict.someIncomplete', {
    affectedCount: incompleteCount,
    sensorCount,
  });
  return createVerdictBox(verdict, title, [
    ...(incompleteCount > 0 ? [incompleteText] : []),
    ...describeAlerts(context, sensors),
  ]);
}
