import { formatDate, formatDateTime } from '~/common/format/dates';
import { isolateLeftToRight, isolateText } from '~/common/format/text';
import { i18n } from '~/common/translations/i18n';
import type { Language } from '~/common/translations/languages';
import { formatLimits } from '~/features/History/formatMetric';

import type { LimitPeriod, Metric } from '../../History/History';
import { getMetricLimits } from '../../History/limits';
import type { ReportContext } from '../Report';
import {
  formatMetricName,
  formatPeriod,
  formatReportDuration,
  formatTimeZone,
  getMetrics,
  getTranslator,
} from '../reportFormat';
import type { SensorSummary } from '../summarizeSensor';
import { createParagraph, createRow, type Block, type Paragraph } from './blocks';
import { generateTable } from './table';

/** The first column holds the period on one line. */
const FACT_COLUMNS = [{ weight: 8 }, { weight: 6 }, { weight: 7 }];

function createFact(label: string, value: string, detail?: string | false | null): Paragraph[] {
  const fact = [createParagraph('caption', label), createParagraph('strong', value)];
  return detail ? [...fact, createParagraph('caption', detail)] : fact;
}

function createFactRow(facts: Paragraph[][]): Block {
  return createRow('facts', FACT_COLUMNS, facts);
}

/** The customer, site and room, or how many there are where the sensors differ. */
export function createLocationFacts(language: Language, sensors: SensorSummary[]): Block {
  const t = getTranslator(language);
  return createFactRow(
    (['customer', 'site', 'room'] as const).map(level => {
      const namesById = new Map(sensors.map(({ [level]: { id, name } }) => [id, name]));
      const [name = ''] = namesById.values();
      const count = namesById.size;
      const value =
        count === 1 ? isolateText(name) : i18n.t(`${level}Count`, { lng: language, count });
      return createFact(t(`facts.${level}`), value);
    })
  );
}

export function createSensorFacts(language: Language, summary: SensorSummary): Block {
  const t = getTranslator(language);
  const { sensor, retiredAt, limitSpans } = summary;
  const describeLimits = (metric: Metric): string => {
    const limits = limitSpans[metric].at(-1) ?? getMetricLimits(sensor, metric);
    const text = `${formatMetricName(language, metric)}: ${formatLimits(language, metric, limits)}`;
    return limitSpans[metric].length > 1 ? `${text} (${t('facts.limitsChanged')})` : text;
  };
  return createFactRow([
    createFact(
      t('facts.sensor'),
      isolateText(sensor.name),
      retiredAt && i18n.t('retiredOn', { lng: language, date: formatDate(language, retiredAt) })
    ),
    createFact(t('facts.imei'), sensor.imei, isolateText(sensor.model)),
    [
      createParagraph('caption', t('facts.limits')),
      ...getMetrics(summary).map(metric => createParagraph('strong', describeLimits(metric))),
    ],
  ]);
}

export function createReportFacts(context: ReportContext): Block {
  const { language, period, authorName, generatedAt } = context;
  const t = getTranslator(language);
  return createFactRow([
    createFact(
      t('facts.period'),
      formatPeriod(language, period),
      formatReportDuration(language, period.to - period.from)
    ),
    createFact(t('facts.timeZone'), isolateLeftToRight(language, formatTimeZone(context))),
    createFact(
      t('facts.generatedBy'),
      isolateText(authorName),
      formatDateTime(language, generatedAt)
    ),
  ]);
}

/** Empty when the limits did not change during the period. */
export function createLimitChanges(language: Language, summary: SensorSummary): Block[] {
  const metrics = getMetrics(summary);
  if (metrics.every(metric => summary.limitSpans[metric].length <= 1)) return [];

  const t = getTranslator(language);
  const labels = metrics.map(metric => formatMetricName(language, metric));
  const createCells = (limits: LimitPeriod): string[] => [
    formatDateTime(language, limits.validFrom),
    ...metrics.map(metric => formatLimits(language, metric, getMetricLimits(limits, metric))),
  ];
  const table = {
    title: t('limits.title'),
    columns: FACT_COLUMNS,
    labels: [t('limits.validFrom'), ...labels],
  };
  return [...generateTable(language, table, summary.history.limits, createCells)];
}
