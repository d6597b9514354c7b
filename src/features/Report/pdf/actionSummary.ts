import { formatDateTime } from '~/common/format/dates';
import { isolateText, joinWithDots } from '~/common/format/text';
import { i18n } from '~/common/translations/i18n';
import type { Language } from '~/common/translations/languages';

import type { Alert } from '../../Alert/Alert';
import { formatAlertTitle } from '../../Alert/describeAlert';
import { getAlertDurationMs, getAlertRecord } from '../alertRecord';
import type { ReportContext } from '../Report';
import { getTranslator } from '../reportFormat';
import type { SensorSummary } from '../summarizeSensor';
import { createPeak, formatAlertDuration } from './alertLog';
import { createParagraph, type Block, type Cell } from './blocks';
import { generateTable } from './table';

const COLUMNS = [130, 150, 80, 340].map(weight => ({ weight }));

/** The first page has room for this many. */
const MAX_ALERT_COUNT = 4;

function createLatestNote(language: Language, alert: Alert): Cell {
  const entry = getAlertRecord(language, alert).findLast(({ note }) => note !== undefined);
  if (!entry?.note) {
    return createParagraph('excursion', i18n.t('needsNote', { lng: language, ns: 'alert' }));
  }
  return [
    createParagraph('body', isolateText(entry.note.replace(/\s+/g, ' '))),
    createParagraph('caption', joinWithDots([entry.title, formatDateTime(language, entry.at)])),
  ];
}

/** The answer to "what was done?": the longest critical alerts, each with its latest note. */
export function createActionSummary(context: ReportContext, sensors: SensorSummary[]): Block[] {
  const { language, generatedAt } = context;
  const t = getTranslator(language);
  const criticalAlerts = sensors
    .flatMap(({ alerts }) => alerts)
    .filter(({ severity }) => severity === 'critical');
  if (!context.includeAlerts || criticalAlerts.length === 0) return [];

  const shownAlerts = [...criticalAlerts]
    .sort((a, b) => getAlertDurationMs(b, generatedAt) - getAlertDurationMs(a, generatedAt))
    .slice(0, MAX_ALERT_COUNT)
    .sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt));
  const counts = { shownCount: shownAlerts.length, alertCount: criticalAlerts.length };
  const caption =
    counts.shownCount < counts.alertCount ? t('actions.longest', counts) : t('actions.all');

  const createCells = (alert: Alert): Cell[] => [
    [
      createParagraph('strong', formatAlertTitle(language, alert)),
      ...(sensors.length > 1 ? [createParagraph('caption', isolateText(alert.sensor.name))] : []),
    ],
    [
      createParagraph('body', formatDateTime(language, alert.startedAt)),
      createParagraph('caption', formatAlertDuration(context, alert)),
    ],
    createPeak(language, alert),
    createLatestNote(language, alert),
  ];
  const labels = [
    t('alerts.alert'),
    t('alerts.started'),
    t('alerts.peak'),
    t('actions.latestNote'),
  ];
  const table = { title: t('actions.title'), caption, columns: COLUMNS, labels };
  return [...generateTable(language, table, shownAlerts, createCells)];
}
