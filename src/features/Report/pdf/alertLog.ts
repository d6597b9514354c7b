import { formatDateTime } from '~/common/format/dates';
import { MISSING_VALUE } from '~/common/format/numbers';
import { isolateText, joinWithDots } from '~/common/format/text';
import { i18n } from '~/common/translations/i18n';
import type { Language } from '~/common/translations/languages';

import { needsNote, type Alert } from '../../Alert/Alert';
import {
  formatAlertLimit,
  formatAlertTitle,
  formatExactAlertValue,
} from '../../Alert/describeAlert';
import { getAlertDurationMs, getAlertRecord, type AlertRecordEntry } from '../alertRecord';
import type { ReportContext } from '../Report';
import { formatReportDuration, getTranslator } from '../reportFormat';
import type { SensorSummary } from '../summarizeSensor';
import {
  createHeading,
  createParagraph,
  createRow,
  createText,
  stackBlocks,
  type Block,
  type Cell,
  type Paragraph,
} from './blocks';
import { createTableHeaders } from './table';
import { markBreach } from './values';

const ALERT_COLUMNS = [150, 140, 165, 135, 110].map(weight => ({ weight }));
const RECORD_COLUMNS = [150, 140, 410].map(weight => ({ weight }));

export function createPeak(language: Language, alert: Alert): Paragraph {
  const peak = alert.peakValue ?? alert.value;
  if (peak === null) return createParagraph('body', MISSING_VALUE);
  const text = formatExactAlertValue(language, alert, peak);
  return alert.severity === 'critical'
    ? createParagraph('excursion', markBreach(language, text, alert.direction))
    : createParagraph('body', text);
}

export function formatAlertDuration(
  { language, generatedAt }: ReportContext,
  alert: Alert
): string {
  const duration = formatReportDuration(language, getAlertDurationMs(alert, generatedAt));
  return joinWithDots([duration, !alert.endedAt && getTranslator(language)('alerts.ongoing')]);
}

function createAlertCells(context: ReportContext, alert: Alert): Cell[] {
  const { language } = context;
  const t = getTranslator(language);
  const tAlert = i18n.getFixedT(language, 'alert');
  const { severity, startedAt, endedAt, endReason, threshold, status } = alert;
  const isRecovered = endReason === null || endReason === 'recovered';
  const limit =
    threshold !== null &&
    t('alerts.limitValue', { limit: formatAlertLimit(language, alert, threshold) });
  return [
    [
      createParagraph(
        severity === 'warning' ? 'body' : 'strong',
        formatAlertTitle(language, alert)
      ),
      createParagraph('caption', tAlert(`severity.${severity}`)),
    ],
    formatDateTime(language, startedAt),
    [
      createParagraph('body', endedAt ? formatDateTime(language, endedAt) : MISSING_VALUE),
      createParagraph(
        'caption',
        joinWithDots([
          formatAlertDuration(context, alert),
          !isRecovered && tAlert(`endReason.${endReason}`),
        ])
      ),
    ],
    [createPeak(language, alert), ...(limit ? [createParagraph('caption', limit)] : [])],
    [
      createParagraph('body', tAlert(`status.${status}`)),
      ...(needsNote(alert) ? [createParagraph('excursion', tAlert('needsNote'))] : []),
    ],
  ];
}

/** Each line of a note is a row of its own, so that a note of many lines can cross pages. */
function createRecordRows(language: Language, { at, title, note = '' }: AlertRecordEntry): Block[] {
  const time = createParagraph('caption', formatDateTime(language, at));
  const lines = note.split(/[\r\n\u2028\u2029]+/).filter(line => line.trim() !== '');
  const titleRow = createRow('continued', RECORD_COLUMNS, [
    [],
    time,
    createParagraph('caption', title),
  ]);
  return [
    { ...titleRow, keepWithNext: lines.length > 0 },
    ...lines.map(line => createRow('continued', RECORD_COLUMNS, [[], [], isolateText(line)])),
  ];
}

export function* generateAlertLog(
  context: ReportContext,
  { alerts }: SensorSummary
): Generator<Block> {
  const { language, isFromCache } = context;
  const t = getTranslator(language);
  const title = t('alerts.title');
  const caption = isFromCache ? t('alerts.onlySaved') : undefined;
  if (alerts.length === 0) {
    yield createHeading(title, caption);
    yield createText(t(isFromCache ? 'alerts.noneSaved' : 'alerts.none'));
    return;
  }

  const labels = (['alert', 'started', 'ended', 'peak', 'status'] as const).map(key =>
    t(`alerts.${key}`)
  );
  const table = { title, caption, columns: ALERT_COLUMNS, labels };
  const { firstHeader, continuedHeader } = createTableHeaders(language, table);
  yield firstHeader;
  for (const alert of alerts) {
    const alertRow = createRow('ruled', ALERT_COLUMNS, createAlertCells(context, alert));
    const recordRows = getAlertRecord(language, alert).flatMap(entry =>
      createRecordRows(language, entry)
    );
    yield { ...alertRow, tableHeader: continuedHeader, keepWithNext: recordRows.length > 0 };
    // Notes that continue on the next page stay below their alert.
    const recordHeader = stackBlocks([continuedHeader, alertRow]);
    yield* recordRows.map(row => ({ ...row, tableHeader: recordHeader }));
  }
}
