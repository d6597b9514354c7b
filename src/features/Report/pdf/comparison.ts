import { isolateText } from '~/common/format/text';
import type { Language } from '~/common/translations/languages';
import { formatLimits } from '~/features/History/formatMetric';

import { formatShare, getTranslator } from '../reportFormat';
import { hasExcursion, type SensorSummary } from '../summarizeSensor';
import { createParagraph, type Block, type Cell } from './blocks';
import { createNumberColumns, generateTable } from './table';
import { createDurationCell, createValueCell } from './values';

const COLUMNS = [
  { weight: 120 },
  { weight: 86 },
  ...createNumberColumns([58, 46, 58, 46, 54, 80, 80, 52, 40]),
];

function createCells(language: Language, summary: SensorSummary, pageNumber: number): Cell[] {
  const { sensor, site, room, verdict, temperature, period, limitSpans } = summary;
  const digits = summary.fractionDigits.temperature;
  const limits = limitSpans.temperature.at(-1) ?? { min: sensor.tempMin, max: sensor.tempMax };
  return [
    [
      createParagraph('strong', isolateText(sensor.name)),
      ...[site, room].map(({ name }) => createParagraph('caption', isolateText(name))),
    ],
    [
      createParagraph(
        verdict === 'out_of_range' ? 'excursion' : 'body',
        getTranslator(language)(`result.${verdict}`)
      ),
      createParagraph('caption', formatLimits(language, 'temperature', limits)),
      ...(hasExcursion(summary.humidity)
        ? [createParagraph('caption', getTranslator(language)('comparison.humidityOutOfRange'))]
        : []),
    ],
    createValueCell(language, temperature.min, digits, temperature.minBreach),
    createValueCell(language, temperature.mean, 1, null),
    createValueCell(language, temperature.max, digits, temperature.maxBreach),
    createValueCell(language, summary.meanKineticTemperature, 1, null),
    formatShare(language, temperature.durationInRangeMs, period),
    createDurationCell(language, temperature.durationAboveMs, 'excursion'),
    createDurationCell(language, temperature.durationBelowMs, 'excursion'),
    formatShare(language, temperature.durationMissingMs, period),
    String(pageNumber),
  ];
}

/** `pageNumbers` holds the first page of each sensor. */
export function createComparison(
  language: Language,
  sensors: SensorSummary[],
  pageNumbers: number[]
): Block[] {
  const t = getTranslator(language);
  const statisticLabels = (
    ['shortMin', 'shortMean', 'shortMax', 'mkt', 'inRange', 'above', 'below', 'noData'] as const
  ).map(key => t(`statistics.${key}`));
  const table = {
    title: t('comparison.title'),
    caption: t('comparison.caption'),
    columns: COLUMNS,
    labels: [t('facts.sensor'), t('result.title'), ...statisticLabels, t('comparison.page')],
  };
  return [
    ...generateTable(language, table, sensors, (summary, index) =>
      createCells(language, summary, pageNumbers[index] ?? 0)
    ),
  ];
}
