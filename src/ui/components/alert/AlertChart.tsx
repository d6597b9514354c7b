import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatError } from '~/common/format/errors';
import type { Alert } from '~/features/Alert/Alert';
import { getAlertChartId } from '~/features/Alert/alertApi';
import { alertChartSlice } from '~/features/Alert/alertSlice';
import { CHART_HEIGHT } from '~/ui/components/chart/ChartLayout';
import { HistoryChart } from '~/ui/components/chart/HistoryChart';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { useRequest } from '~/ui/hooks/useRequest';
import { Button } from '~/ui/presentation/Button';
import { Card } from '~/ui/presentation/Card';
import { InlineError } from '~/ui/presentation/InlineError';
import { Skeleton } from '~/ui/presentation/Skeleton';

export function AlertChart({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation(['alert', 'common']);
  const language = useLanguage();
  const { data, error, isRefreshing, refresh } = useRequest(
    alertChartSlice,
    getAlertChartId(alert)
  );

  if (data) {
    return (
      <Card>
        <HistoryChart
          history={data}
          metric={alert.metric === 'humidity' ? 'humidity' : 'temperature'}
          marker={{ time: Date.parse(alert.startedAt), label: t('detail.chartMarker') }}
        />
      </Card>
    );
  }
  if (!error) return <Skeleton heights={[CHART_HEIGHT]} />;
  return (
    <Card>
      <InlineError message={`${t('detail.chartFailed')} ${formatError(language, error)}`} />
      <Button
        label={t('common:actions.retry')}
        variant="text"
        isLoading={isRefreshing}
        onPress={refresh}
      />
    </Card>
  );
}
