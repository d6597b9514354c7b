import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { HOUR_MS } from '~/common/constants/time';
import { formatDatePattern, formatDateTime } from '~/common/format/dates';
import { i18n } from '~/common/translations/i18n';
import type { Language } from '~/common/translations/languages';

import { parsePeriod } from '../../History/History';
import { formatReportDuration, getTranslator } from '../reportFormat';
import type { PeriodSummary, SensorSummary } from '../summarizeSensor';
import type { Block, Cell } from './blocks';
import { createNumberColumns, generateTable } from './table';
import { createDurationCell, createValueCell } from './values';

const TEMPERATURE_COLUMNS = [{ weight: 176 }, ...createNumberColumns([60, 60, 60, 82, 82, 82])];
const HUMIDITY_COLUMNS = createNumberColumns([54, 54]);

/** Arabic has no abbreviated weekdays. */
const DAY_PATTERNS = { en: 'EEE d MMM yyyy', ar: 'EEEE d MMM yyyy' };

function formatDayLabel(language: Language, time: number): string {
  const date = formatDatePattern(language, time, DAY_PATTERNS[language]);
  const hourCount = (Number(startOfDay(addDays(time, 1))) - Number(startOfDay(time))) / HOUR_MS;
  if (hourCount === 24) return date;
  return `${date} (${getTranslator(language)('days.clockChange', { hourCount })})`;
}

function createCells(language: Language, summary: SensorSummary, day: PeriodSummary): Cell[] {
  const { temperature, humidity } = day;
  const digits = summary.fractionDigits;
  return [
    formatDayLabel(language, day.period.from),
    createValueCell(language, temperature.min, digits.temperature, temperature.minBreach),
    createValueCell(language, temperature.mean, digits.temperature, temperature.meanBreach),
    createValueCell(language, temperature.max, digits.temperature, temperature.maxBreach),
    createDurationCell(language, temperature.durationBelowMs, 'excursion'),
    createDurationCell(language, temperature.durationAboveMs, 'excursion'),
    createDurationCell(language, temperature.durationMissingMs, 'body'),
    createValueCell(language, humidity.min, digits.humidity, humidity.minBreach),
    createValueCell(language, humidity.max, digits.humidity, humidity.maxBreach),
  ];
}

export function* generateDailyTable(language: Language, summary: SensorSummary): Generator<Block> {
  const t = getTranslator(language);
  const columns = summary.hasHumidity
    ? [...TEMPERATURE_COLUMNS, ...HUMIDITY_COLUMNS]
    : TEMPERATURE_COLUMNS;
  const labels = [
    t('days.date'),
    ...(['shortMin', 'shortMean', 'shortMax', 'timeBelow', 'timeAbove', 'noData'] as const).map(
      key => t(`statistics.${key}`)
    ),
    t('days.humidityMin'),
    t('days.humidityMax'),
  ];
  const table = { title: t('days.title'), caption: t('days.caption'), columns, labels };
  yield* generateTable(language, table, summary.days, day => createCells(language, summary, day));
}

export function* generateGapTable(language: Language, summary: SensorSummary): Generator<Block> {
  const gaps = summary.history.gaps.map(parsePeriod);
  if (gaps.length === 0) return;
  const t = getTranslator(language);
  const tCommon = i18n.getFixedT(language);
  const table = {
    title: t('gaps.title'),
    columns: [{ weight: 1 }, { weight: 1 }, { weight: 1 }],
    labels: [tCommon('from'), tCommon('to'), t('gaps.duration')],
  };
  yield* generateTable(language, table, gaps, ({ from, to }) => [
    formatDateTime(language, from),
    formatDateTime(language, to),
    formatReportDuration(language, to - from),
  ]);
}
