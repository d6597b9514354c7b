import { isolateText } from '~/common/format/text';
import type { Language } from '~/common/translations/languages';

import type { ReportContext } from '../Report';
import { getMetrics, getTranslator } from '../reportFormat';
import type { SensorSummary } from '../summarizeSensor';
import { createActionSummary } from './actionSummary';
import { generateAlertLog } from './alertLog';
import { addSpaceAbove, createParagraph, createRow, createText, type Block } from './blocks';
import { createComparison } from './comparison';
import { generateDailyTable, generateGapTable } from './dailyTable';
import {
  createLimitChanges,
  createLocationFacts,
  createReportFacts,
  createSensorFacts,
} from './facts';
import { createMetricSummary } from './statistics';
import { createOverallVerdict, createSensorVerdict } from './verdict';

/** Room for handwriting above the signature lines. */
const SIGNATURE_HEIGHT = 48;

function createTitle(text: string): Block {
  return addSpaceAbove(createText(createParagraph('title', text), 'heading'), 8);
}

function createSignature(language: Language): Block {
  const t = getTranslator(language);
  const labels = (['name', 'date', 'signature'] as const).map(key =>
    createParagraph('caption', t(`signature.${key}`))
  );
  const row = createRow('signature', [{ weight: 3 }, { weight: 2 }, { weight: 3 }], labels);
  return addSpaceAbove(row, SIGNATURE_HEIGHT);
}

/** The first page of a report on several sensors. */
export function* generateOverview(
  context: ReportContext,
  sensors: SensorSummary[],
  pageNumbers: number[]
): Generator<Block> {
  const { language } = context;
  yield createTitle(getTranslator(language)('title'));
  yield createLocationFacts(language, sensors);
  yield createReportFacts(context);
  yield createOverallVerdict(context, sensors);
  yield* createComparison(language, sensors, pageNumbers);
  yield* createActionSummary(context, sensors);
}

/** Everything about one sensor except its readings table. */
export function* generateSensorSection(
  context: ReportContext,
  summary: SensorSummary,
  hasOverview: boolean
): Generator<Block> {
  const { language } = context;
  const t = getTranslator(language);
  yield createTitle(hasOverview ? isolateText(summary.sensor.name) : t('title'));
  yield createLocationFacts(language, [summary]);
  yield createSensorFacts(language, summary);
  yield createReportFacts(context);
  yield createSensorVerdict(context, summary);
  yield* createActionSummary(context, [summary]);

  if (summary.hasData) {
    for (const metric of getMetrics(summary)) yield* createMetricSummary(context, summary, metric);
    yield createText(createParagraph('caption', t('statistics.method')), 'heading');
  }
  yield* createLimitChanges(language, summary);
  if (summary.hasData) {
    yield* generateGapTable(language, summary);
    yield* generateDailyTable(language, summary);
  }
  if (context.isDailyOnly) yield createText(t('readings.omitted'), 'heading');
  if (context.includeAlerts) yield* generateAlertLog(context, summary);
  yield { ...createSignature(language), keepWithPrevious: true };
}
