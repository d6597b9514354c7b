import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACING } from '~/common/constants/sizes';
import type { Alert } from '~/features/Alert/Alert';
import { getAlertChartId } from '~/features/Alert/alertApi';
import { alertChartSlice } from '~/features/Alert/alertSlice';
import { CHART_HEIGHT } from '~/ui/components/chart/ChartLayout';
import { HistoryChart } from '~/ui/components/chart/HistoryChart';
import { RequestBanner } from '~/ui/components/RequestBanner';
import { useRequest } from '~/ui/hooks/useRequest';
import { Card } from '~/ui/presentation/Card';
import { Skeleton } from '~/ui/presentation/Skeleton';
import { Text } from '~/ui/presentation/Text';

const SKELETON_HEIGHTS = [CHART_HEIGHT + 2 * SPACING.lg];

export function AlertChart({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation(['alert', 'sensor']);
  const request = useRequest(alertChartSlice, getAlertChartId(alert));
  const { data: history, error } = request;

  if (!history) {
    return error ? (
      <RequestBanner request={request} noDataTitle={t('sensor:chart.failed')} />
    ) : (
      <Skeleton heights={SKELETON_HEIGHTS} />
    );
  }
  return (
    <Card>
      {history.items.length === 0 ? (
        <Text color="textSecondary">{t('detail.noReadings')}</Text>
      ) : (
        <HistoryChart
          history={history}
          metric={alert.metric === 'humidity' ? 'humidity' : 'temperature'}
          marker={{ time: Date.parse(alert.startedAt), label: t('detail.chartMarker') }}
        />
      )}
    </Card>
  );
}
