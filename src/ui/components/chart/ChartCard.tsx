import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPercent } from '~/common/format/numbers';
import { getGapDurationMs } from '~/features/History/gaps';
import type { History, Metric } from '~/features/History/History';
import { getLimitSpans, hasLimits } from '~/features/History/limits';
import { getInRangePercent, sumBuckets } from '~/features/History/statistics';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { Card } from '~/ui/presentation/Card';
import { Column } from '~/ui/presentation/Column';
import { Divider } from '~/ui/presentation/Divider';
import { Row } from '~/ui/presentation/Row';
import { Stat } from '~/ui/presentation/Stat';
import { StatGrid } from '~/ui/presentation/StatGrid';
import { Tag } from '~/ui/presentation/Tag';
import { Text } from '~/ui/presentation/Text';

import { formatChartStatistics, getChartFindings } from './describeChart';
import { HistoryChart } from './HistoryChart';

const FINDING_APPEARANCES = {
  aboveFor: { icon: ArrowUp, color: 'danger' },
  belowFor: { icon: ArrowDown, color: 'danger' },
  noDataFor: { icon: WifiOff, color: 'textSecondary' },
} as const;

interface ChartCardProps {
  history: History;
  metric: Metric;
  endsNow: boolean;
}

export const ChartCard = memo(function ChartCard(props: ChartCardProps): ReactElement {
  const { history, metric } = props;
  const { t } = useTranslation(['sensor', 'common']);
  const language = useLanguage();
  const statistics = sumBuckets(history.items, metric);
  const inRangePercent = getInRangePercent(statistics, getGapDurationMs(history, metric));
  const findings = getChartFindings(language, history, metric);
  const { min, average, max } = formatChartStatistics(language, history, metric);

  return (
    <Card gap="md">
      <Row wrap gap="sm" justify="space-between">
        <Text variant="label" role="heading">
          {t(`common:metric.${metric}`)}
        </Text>
        {hasLimits(getLimitSpans(history, metric)) && (
          <Text variant="caption" color="textSecondary">
            {t('chart.inRange', {
              percent: formatPercent(language, inRangePercent),
            })}
          </Text>
        )}
      </Row>
      <HistoryChart {...props} />
      <StatGrid>
        <Stat label={t('chart.min')} value={min} />
        <Stat label={t('chart.average')} value={average} />
        <Stat label={t('chart.max')} value={max} />
      </StatGrid>
      {findings.length > 0 && (
        <>
          <Divider />
          <Column gap="xs">
            {findings.map(({ kind, text }) => (
              <Tag key={kind} label={text} {...FINDING_APPEARANCES[kind]} />
            ))}
          </Column>
        </>
      )}
    </Card>
  );
});
