import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '~/common/constants/sizes';
import { formatDateTime, formatTime } from '~/common/format/dates';
import { formatPercent } from '~/common/format/numbers';
import { formatMeasuredValue } from '~/features/History/formatMetric';
import type { Metric } from '~/features/History/History';
import type { Reading } from '~/features/History/historyApi';
import { findLimitsAt, getBreach, type LimitSpan } from '~/features/History/limits';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { Icon } from '~/ui/presentation/Icon';
import { Row } from '~/ui/presentation/Row';
import { Text } from '~/ui/presentation/Text';

import { useReadingColumns } from './useReadingColumns';

const BREACH_ICONS = { above: ArrowUp, below: ArrowDown };

const METRIC_COLORS = { temperature: 'text', humidity: 'textSecondary' } as const;

interface ReadingRowProps {
  reading: Reading;
  limitSpans: Record<Metric, LimitSpan[]>;
}

export function ReadingRow({ reading, limitSpans }: ReadingRowProps): ReactElement {
  const { t } = useTranslation(['common', 'sensor']);
  const language = useLanguage();
  const { columns, isStacked } = useReadingColumns();
  const cells = (['temperature', 'humidity'] as const).map(metric => {
    const value = reading[metric];
    const limits = findLimitsAt(limitSpans[metric], Date.parse(reading.at));
    const breach = value === null ? null : getBreach(value, limits);
    return { metric, breach, text: formatMeasuredValue(language, metric, value, limits) };
  });
  const battery = formatPercent(language, reading.battery);
  const sentence = [
    formatDateTime(language, reading.at, reading.at),
    ...cells.flatMap(({ metric, text, breach }) => [
      `${t(`metric.${metric}`)} ${text}`,
      ...(breach ? [t(`sensor:readings.${breach}`)] : []),
    ]),
    `${t('metric.battery')} ${battery}`,
  ].join(t('format.listSeparator'));

  return (
    <Row
      accessible
      role="listitem"
      accessibilityLabel={sentence}
      wrap
      justify="space-between"
      style={readingStyles.row}
    >
      <Text style={columns.time}>{formatTime(language, reading.at)}</Text>
      {cells.map(({ metric, text, breach }) => (
        <Row key={metric} gap="xxs" style={columns[metric]}>
          {isStacked && metric === 'humidity' && <Icon icon={Droplet} size="xs" />}
          {breach && <Icon icon={BREACH_ICONS[breach]} size="xs" color="danger" />}
          <Text
            variant={metric === 'temperature' ? 'body' : 'caption'}
            weight={metric === 'temperature' || breach ? 'medium' : 'regular'}
            color={breach ? 'danger' : METRIC_COLORS[metric]}
            style={readingStyles.value}
          >
            {text}
          </Text>
        </Row>
      ))}
      <Row gap="xs" style={columns.battery}>
        {isStacked && <Icon icon={BatteryMedium} size="xs" />}
        <Text variant="caption" color="textSecondary">
          {battery}
        </Text>
      </Row>
    </Row>
  );
}

export const readingStyles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  value: { flexShrink: 1 },
});
