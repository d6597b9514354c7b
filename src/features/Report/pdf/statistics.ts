import { CONTENT_WIDTH } from '~/common/constants/print';
import { formatDateTime } from '~/common/format/dates';
import { joinWithDots } from '~/common/format/text';
import type { Language } from '~/common/translations/languages';
import { formatMetricValue } from '~/features/History/formatMetric';
import { hasLimits } from '~/features/History/limits';

import type { Metric } from '../../History/History';
import type { ReportContext } from '../Report';
import {
  formatMetricName,
  formatReportDuration,
  formatShare,
  getTranslator,
} from '../reportFormat';
import type { Breach, SensorSummary } from '../summarizeSensor';
import {
  createHeading,
  createParagraph,
  createRow,
  createText,
  stackBlocks,
  type Block,
  type Paragraph,
} from './blocks';
import { createChart } from './chart';
import { createHtml } from './html';
import { markBreach } from './values';

const COLUMNS = [{ weight: 1 }, { weight: 1 }, { weight: 1 }, { weight: 1 }];

export const SPLIT_BAR_HEIGHT = 10;

function createValues(language: Language, summary: SensorSummary, metric: Metric): Block {
  const t = getTranslator(language);
  const statistics = summary[metric];

  const createValue = (
    label: string,
    text: string,
    detail: string,
    breach: Breach = null
  ): Paragraph[] => [
    createParagraph('caption', label),
    createParagraph(breach ? 'excursionHeading' : 'heading', markBreach(language, text, breach)),
    createParagraph('caption', detail),
  ];
  const createExtreme = (key: 'min' | 'max', at: string | null, breach: Breach): Paragraph[] => {
    const text = formatMetricValue(
      language,
      metric,
      statistics[key],
      summary.fractionDigits[metric]
    );
    return createValue(
      t(`statistics.${key}`),
      text,
      at ? formatDateTime(language, at) : '',
      breach
    );
  };

  const mkt = formatMetricValue(language, metric, summary.meanKineticTemperature, 1);
  return createRow('facts', COLUMNS, [
    createExtreme('min', statistics.minAt, statistics.minBreach),
    createExtreme('max', statistics.maxAt, statistics.maxBreach),
    createValue(
      t('statistics.mean'),
      formatMetricValue(language, metric, statistics.mean, 1),
      `${t('statistics.readingCount')}: ${statistics.count}`
    ),
    metric === 'temperature'
      ? createValue(t('statistics.mkt'), mkt, t('statistics.mktCaption'))
      : [],
  ]);
}

/** The period split into in range, above, below and no data, as a bar and in figures. */
function createSplit(language: Language, summary: SensorSummary, metric: Metric): Block {
  const t = getTranslator(language);
  const { period, [metric]: statistics } = summary;
  const noData = {
    key: 'noData',
    swatch: 'noData',
    durationMs: statistics.durationMissingMs,
  } as const;
  const parts = hasLimits(summary.limitSpans[metric])
    ? ([
        { key: 'inRange', swatch: 'inRange', durationMs: statistics.durationInRangeMs },
        { key: 'above', swatch: 'above', durationMs: statistics.durationAboveMs },
        { key: 'below', swatch: 'below', durationMs: statistics.durationBelowMs },
        noData,
      ] as const)
    : ([
        { key: 'measured', swatch: 'inRange', durationMs: statistics.durationMs },
        noData,
      ] as const);

  const segments = parts
    .filter(({ durationMs }) => durationMs > 0)
    .map(({ swatch, durationMs }) => {
      const width = (CONTENT_WIDTH * durationMs) / (period.to - period.from);
      return createHtml`<div class="${swatch}-fill" style="width:${width.toFixed(1)}px"></div>`;
    });
  const cells = parts.map(({ key, swatch, durationMs }): Paragraph[] => {
    const share = formatShare(language, durationMs, period);
    const duration = durationMs > 0 && formatReportDuration(language, durationMs);
    const isExcursion = durationMs > 0 && (key === 'above' || key === 'below');
    return [
      { style: 'caption', text: t(`statistics.${key}`), swatch },
      createParagraph(isExcursion ? 'excursion' : 'strong', joinWithDots([share, duration])),
    ];
  });
  return stackBlocks([
    // Without its label, the bar looks like a timeline of the chart below it.
    createText(createParagraph('caption', t('statistics.split'))),
    { height: SPLIT_BAR_HEIGHT, html: createHtml`<div class="split-bar">${segments}</div>` },
    createRow('facts', COLUMNS, cells),
  ]);
}

export function createMetricSummary(
  { language, includeChart }: ReportContext,
  summary: SensorSummary,
  metric: Metric
): Block[] {
  const hasChart = includeChart && summary[metric].count > 0;
  return [
    createHeading(formatMetricName(language, metric)),
    stackBlocks([
      createValues(language, summary, metric),
      createSplit(language, summary, metric),
      ...(hasChart ? [createChart(language, summary, metric)] : []),
    ]),
  ];
}
