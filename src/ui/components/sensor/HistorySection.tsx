import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatError } from '~/common/format/errors';
import { METRICS } from '~/features/History/History';
import {
  rangeChanged,
  selectSensorHistory,
  sensorRefreshRequested,
} from '~/features/History/historySlice';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { useManualRefresh } from '~/ui/hooks/useManualRefresh';
import { Card } from '~/ui/presentation/Card';
import { EmptyState } from '~/ui/presentation/EmptyState';
import { ErrorState } from '~/ui/presentation/ErrorState';
import { Skeleton } from '~/ui/presentation/Skeleton';

import { ChartCard } from '../chart/ChartCard';
import { RequestBanner } from '../RequestBanner';
import { RangeSelector } from './RangeSelector';

const SKELETON_HEIGHTS = [310];

export function HistorySection({ sensorId }: { sensorId: string }): ReactElement {
  const { t } = useTranslation('sensor');
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { range, histories, detail } = useAppSelector(root => selectSensorHistory(root, sensorId));
  const request = useManualRefresh(histories[range.kind], () => dispatch(sensorRefreshRequested()));
  const { data: history, error } = request;
  const measuredMetrics = METRICS.filter(metric =>
    history?.items.some(bucket => bucket[metric]?.count)
  );

  return (
    <>
      <RangeSelector range={range} onChange={nextRange => dispatch(rangeChanged(nextRange))} />
      {/* When the whole sensor failed to refresh, the banner at the top already says so. */}
      {!detail.error && <RequestBanner request={request} />}
      {history &&
        measuredMetrics.map(metric => (
          <ChartCard
            key={metric}
            history={history}
            metric={metric}
            endsNow={range.kind !== 'custom' && !error}
          />
        ))}
      {history && measuredMetrics.length === 0 && (
        <Card>
          <EmptyState icon={ChartLine} title={t('chart.empty')} message={t('chart.emptyHint')} />
        </Card>
      )}
      {!history && error && (
        <Card>
          <ErrorState
            title={t('chart.failed')}
            message={formatError(language, error)}
            isRetrying={request.isRefreshing}
            onRetry={request.refresh}
          />
        </Card>
      )}
      {!history && !error && <Skeleton heights={SKELETON_HEIGHTS} />}
    </>
  );
}
