import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';

import { formatDate, formatDatePattern } from '~/common/format/dates';
import { joinWithDots } from '~/common/format/text';
import { i18n } from '~/common/translations/i18n';
import type { Language } from '~/common/translations/languages';

import type { Period } from '../History/History';
import type { ReportFile } from './Report';
import { formatRange } from './reportFormat';

/** "1 to 31 Dec 2026": the start omits what it shares with the end. */
function formatDateRange(language: Language, { from, to }: Period): string {
  const end = formatDate(language, to);
  if (isSameDay(from, to)) return end;
  if (!isSameYear(from, to)) return formatRange(language, formatDate(language, from), end);
  const start = formatDatePattern(language, from, isSameMonth(from, to) ? 'd' : 'd MMM');
  return formatRange(language, start, end);
}

function formatFileSize(language: Language, sizeBytes: number): string {
  const t = i18n.getFixedT(language, 'report');
  const kilobytes = Math.ceil(sizeBytes / 1000);
  return kilobytes < 1000
    ? t('past.kilobytes', { size: kilobytes })
    : t('past.megabytes', { size: (kilobytes / 1000).toFixed(1) });
}

/** "1 to 31 Dec 2026 · 2 sensors · 412 KB". */
export function describeReportFile(language: Language, report: ReportFile): string {
  return joinWithDots([
    formatDateRange(language, report.period),
    i18n.t('sensorCount', { lng: language, count: report.sensorIds.length }),
    formatFileSize(language, report.sizeBytes),
  ]);
}
