import { PRINT_TEXT_STYLES } from '~/common/constants/print';
import { isolateLeftToRight } from '~/common/format/text';
import type { Language } from '~/common/translations/languages';

import type { Metric } from '../../History/History';
import { getMetrics, getTranslator, METRIC_UNITS } from '../reportFormat';
import { isHourly } from '../reportLimits';
import { hasExcursion, type SensorSummary } from '../summarizeSensor';
import { estimateTextWidth } from './textMetrics';
import { formatTableValue } from './values';

export interface ValueColumn {
  metric: Metric;
  statistic: 'mean' | 'min' | 'max';
  labelLines: string[];
  width: number;
}

const LABEL_KEYS = { mean: 'shortMean', min: 'shortMin', max: 'shortMax' } as const;

const CELL_PADDING = 2;

/** What the labels need in either language. The estimate for Arabic text is far too wide for them. */
const LABEL_WIDTHS = { time: 30, mean: 31, min: 22, max: 22 };

export function getCellWidth(label: keyof typeof LABEL_WIDTHS, values: string[]): number {
  const widths = values.map(text => estimateTextWidth(text, PRINT_TEXT_STYLES.reading.fontSize));
  return Math.max(LABEL_WIDTHS[label], Math.ceil(Math.max(...widths)) + CELL_PADDING);
}

/** The value columns of the readings table, each as wide as the sensor's widest value needs. */
export function getValueColumns(language: Language, summary: SensorSummary): ValueColumn[] {
  const t = getTranslator(language);
  const isHourlyTable = isHourly(summary.period);
  const statistics = isHourlyTable ? (['mean', 'min', 'max'] as const) : (['max'] as const);

  return getMetrics(summary).flatMap(metric => {
    const { min, max } = summary[metric];
    const breach = hasExcursion(summary[metric]) ? 'above' : null;
    const widestValues = [min, max].map(value =>
      formatTableValue(language, value, summary.fractionDigits[metric], breach)
    );
    const unit = isolateLeftToRight(language, METRIC_UNITS[metric]);
    return statistics.map(statistic => {
      const labelLines = isHourlyTable ? [t(`statistics.${LABEL_KEYS[statistic]}`), unit] : [unit];
      return {
        metric,
        statistic,
        labelLines,
        width: getCellWidth(statistic, widestValues),
      };
    });
  });
}
