import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { needsNote } from '~/features/Alert/Alert';
import { AlertChart } from '~/ui/components/alert/AlertChart';
import { AlertFacts } from '~/ui/components/alert/AlertFacts';
import { AlertHistorySection } from '~/ui/components/alert/AlertHistorySection';
import { AlertResponseButtons } from '~/ui/components/alert/AlertResponseButtons';
import { useAlert } from '~/ui/components/alert/useAlert';
import { RefusedActionsBanner } from '~/ui/components/offlineQueue/RefusedActionsBanner';
import { RequestBanner } from '~/ui/components/RequestBanner';
import { RequestContent } from '~/ui/components/RequestContent';
import type { RootScreenProps } from '~/ui/containers/routes';
import { DetailScreenLayout } from '~/ui/layouts/DetailScreenLayout';
import { IconButton } from '~/ui/presentation/IconButton';

export function AlertDetailScreen({
  navigation,
  route,
}: RootScreenProps<'AlertDetail'>): ReactElement {
  const { t } = useTranslation('alert');
  const request = useAlert(route.params.alertId);
  const alert = request.data;
  const hasNextStep = alert !== null && (alert.status !== 'resolved' || needsNote(alert));

  return (
    <DetailScreenLayout
      title={alert?.sensor.name ?? t('detail.title')}
      subtitle={alert ? [alert.sensor.siteName, alert.sensor.roomName] : undefined}
      onBack={navigation.goBack}
      actions={
        alert && (
          <IconButton
            icon={ChartLine}
            label={t('detail.openSensor')}
            onPress={() => navigation.push('SensorDetail', { sensorId: alert.sensorId })}
          />
        )
      }
      footer={hasNextStep && <AlertResponseButtons alert={alert} />}
      isScrollable={alert !== null}
      isRefreshing={request.isRefreshing}
      onRefresh={request.refresh}
    >
      <RequestContent request={request} skeletonHeights={[200, 220, 120]}>
        {loadedAlert => (
          <>
            <RefusedActionsBanner />
            <RequestBanner request={request} />
            <AlertFacts alert={loadedAlert} isStale={request.error !== null} />
            <AlertChart alert={loadedAlert} />
            <AlertHistorySection alert={loadedAlert} />
          </>
        )}
      </RequestContent>
    </DetailScreenLayout>
  );
}
