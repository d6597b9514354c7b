import { isSameDay } from 'date-fns/isSameDay';

import { CONTENT_WIDTH, PRINT_TEXT_STYLES } from '~/common/constants/print';
import { MINUTE_MS } from '~/common/constants/time';
import { formatDate, formatDatePattern } from '~/common/format/dates';
import type { Language } from '~/common/translations/languages';

import { generateReadingRows } from '../readingRows';
import { getTranslator } from '../reportFormat';
import { isHourly } from '../reportLimits';
import type { PeriodSummary, SensorSummary } from '../summarizeSensor';
import { createHeading, type Block } from './blocks';
import { createHtml, type Html } from './html';
import { getCellWidth, getValueColumns, type ValueColumn } from './readingColumns';
import { formatTableValue } from './values';

const ROW_HEIGHT = PRINT_TEXT_STYLES.reading.lineHeight;
const TABLE_GAP = 18;

/** Leaves room for the longest date. */
const MIN_TABLE_WIDTH = 100;

interface TableLayout {
  language: Language;
  timePattern: string;
  timeWidth: number;
  valueColumns: ValueColumn[];
}

interface TableRow {
  time: number;
  html: Html;
}

function getTableLayout(language: Language, summary: SensorSummary): TableLayout {
  const minutes = summary.history.items
    .filter(({ temperature }) => temperature.count > 0)
    .map(({ start }) => Math.floor(Date.parse(start) / MINUTE_MS));
  const needsSeconds = !isHourly(summary.period) && new Set(minutes).size < minutes.length;
  const timePattern = needsSeconds ? 'HH:mm:ss' : 'HH:mm';
  return {
    language,
    timePattern,
    timeWidth: getCellWidth('time', [formatDatePattern(language, 0, timePattern)]),
    valueColumns: getValueColumns(language, summary),
  };
}

function renderRow(layout: TableLayout, time: number, cells: Html[]): TableRow {
  const timeText = formatDatePattern(layout.language, time, layout.timePattern);
  return { time, html: createHtml`<tr><th>${timeText}</th>${cells}</tr>` };
}

function renderValues(layout: TableLayout, summary: SensorSummary, row: PeriodSummary): Html[] {
  return layout.valueColumns.map(({ metric, statistic }) => {
    const breach = row[metric][`${statistic}Breach`];
    const digits = summary.fractionDigits[metric];
    const text = formatTableValue(layout.language, row[metric][statistic], digits, breach);
    return breach ? createHtml`<td class="breach">${text}</td>` : createHtml`<td>${text}</td>`;
  });
}

/** The readings, with a row at the start of each gap. */
function* generateRows(layout: TableLayout, summary: SensorSummary): Generator<TableRow> {
  const noData = getTranslator(layout.language)('statistics.noData');
  const gapCell = createHtml`<td class="gap" colspan="${layout.valueColumns.length}">${noData}</td>`;
  const gapStarts = summary.history.gaps.map(({ from }) => Date.parse(from)).reverse();

  function* generateGapRowsBefore(time: number): Generator<TableRow> {
    while ((gapStarts.at(-1) ?? Infinity) < time) {
      yield renderRow(layout, gapStarts.pop() ?? time, [gapCell]);
    }
  }

  for (const row of generateReadingRows(summary)) {
    yield* generateGapRowsBefore(row.period.from);
    yield renderRow(layout, row.period.from, renderValues(layout, summary, row));
  }
  yield* generateGapRowsBefore(Infinity);
}

/** Splits the rows into tables of at most `rowCount` rows. Each table and day starts with a date. */
function* generateTableBodies(
  layout: TableLayout,
  rows: Iterable<TableRow>,
  rowCount: number
): Generator<Html[]> {
  let body: Html[] = [];
  let previousTime = NaN;
  for (const { time, html } of rows) {
    const isNewDay = !isSameDay(time, previousTime);
    if (body.length + (isNewDay ? 2 : 1) > rowCount) {
      yield body;
      body = [];
    }
    if (isNewDay || body.length === 0) {
      const date = formatDate(layout.language, time);
      body.push(
        createHtml`<tr><th class="date" colspan="${layout.valueColumns.length + 1}">${date}</th></tr>`
      );
    }
    body.push(html);
    previousTime = time;
  }
  yield body;
}

function renderTableHead({ language, timeWidth, valueColumns }: TableLayout): Html {
  const cells = valueColumns.map(({ labelLines, width }) => {
    const lines = labelLines.map(line => createHtml`<div>${line}</div>`);
    return createHtml`<td style="width:${width}px">${lines}</td>`;
  });
  const label = getTranslator(language)('readings.time');
  return createHtml`<thead><tr><th style="width:${timeWidth}px">${label}</th>${cells}</tr></thead>`;
}

/** Yields one block for each page: a heading above several tables side by side. */
export function* generateReadingsTable(
  language: Language,
  summary: SensorSummary,
  bodyHeight: number
): Generator<Block> {
  const t = getTranslator(language);
  const layout = getTableLayout(language, summary);
  const heading = createHeading(
    t(isHourly(summary.period) ? 'readings.hourlyTitle' : 'readings.title'),
    t(summary.hasHumidity ? 'readings.captionWithHumidity' : 'readings.caption')
  );
  const head = renderTableHead(layout);

  const neededWidth = layout.valueColumns.reduce((sum, { width }) => sum + width, layout.timeWidth);
  const tableCount = Math.floor(
    (CONTENT_WIDTH + TABLE_GAP) / (Math.max(neededWidth, MIN_TABLE_WIDTH) + TABLE_GAP)
  );
  const tableWidth = Math.floor((CONTENT_WIDTH + TABLE_GAP) / tableCount) - TABLE_GAP;
  // The head has up to two lines, and one more row is spare.
  const rowCount = Math.floor((bodyHeight - heading.height) / ROW_HEIGHT) - 3;

  let tables: Html[] = [];
  const createPageBlock = (): Block => ({
    height: bodyHeight,
    html: createHtml`${heading.html}<div class="readings">${tables}</div>`,
  });
  for (const body of generateTableBodies(layout, generateRows(layout, summary), rowCount)) {
    if (tables.length === tableCount) {
      yield createPageBlock();
      tables = [];
    }
    const margin = tables.length > 0 ? TABLE_GAP : 0;
    tables.push(
      createHtml`<table class="reading" style="width:${tableWidth}px;margin-inline-start:${margin}px">${head}<tbody>${body}</tbody></table>`
    );
  }
  yield createPageBlock();
}
