import { isolateText, joinWithDots } from '~/common/format/text';
import type { Language } from '~/common/translations/languages';
import { formatLimits } from '~/features/History/formatMetric';

import { formatShare, getTranslator } from '../reportFormat';
import { hasExcursion, type SensorSummary } from '../summarizeSensor';
import { createHeading, createParagraph, generateTable, type Block, type Cell } from './blocks';
import { createDurationCell, createValueCell } from './values';

const COLUMNS = [
  { weight: 128 },
  { weight: 82 },
  ...[62, 46, 62, 46, 54, 74, 74, 52, 40].map(weight => ({ weight, isEndAligned: true })),
];

function createCells(language: Language, summary: SensorSummary, pageNumber: number): Cell[] {
  const { sensor, site, room, verdict, temperature, period, limitSpans } = summary;
  const digits = summary.fractionDigits.temperature;
  const limits = limitSpans.temperature.at(-1) ?? { min: sensor.tempMin, max: sensor.tempMax };
  return [
    [
      createParagraph('strong', isolateText(sensor.name)),
      createParagraph('caption', joinWithDots([site.name, room.name].map(isolateText))),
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
  return [
    createHeading(t('comparison.title'), t('comparison.caption')),
    ...generateTable(
      COLUMNS,
      [t('facts.sensor'), t('result.title'), ...statisticLabels, t('comparison.page')],
      sensors,
      (summary, index) => createCells(language, summary, pageNumbers[index] ?? 0)
    ),
  ];
}
