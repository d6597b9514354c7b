import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestBanner } from '~/ui/components/RequestBanner';
import { RequestContent } from '~/ui/components/RequestContent';
import { DeviceSection } from '~/ui/components/sensor/DeviceSection';
import { HistorySection } from '~/ui/components/sensor/HistorySection';
import { ReadingsSection } from '~/ui/components/sensor/ReadingsSection';
import { SensorSummary } from '~/ui/components/sensor/SensorSummary';
import type { RootScreenProps } from '~/ui/containers/routes';
import { useSensorDetail } from '~/ui/hooks/useSensorDetail';
import { DetailScreenLayout } from '~/ui/layouts/DetailScreenLayout';
import { Button } from '~/ui/presentation/Button';
import { IconButton } from '~/ui/presentation/IconButton';

const SKELETON_HEIGHTS = [92, 72, 44, 300];

export function SensorDetailScreen({
  navigation,
  route,
}: RootScreenProps<'SensorDetail'>): ReactElement {
  const { sensorId } = route.params;
  const { t } = useTranslation('sensor');
  const request = useSensorDetail(sensorId);
  const { data } = request;

  function openReportForm(): void {
    navigation.popTo('Tabs', { screen: 'Reports', params: { sensorId } });
  }

  return (
    <DetailScreenLayout
      title={data?.sensor.name ?? t('title')}
      subtitle={data ? [data.site.name, data.room.name] : undefined}
      // The button below the charts is out of view when the screen opens.
      actions={
        data && <IconButton icon={FileText} label={t('reportShortcut')} onPress={openReportForm} />
      }
      onBack={navigation.goBack}
      isScrollable={data !== null}
      isRefreshing={request.isRefreshing}
      onRefresh={request.refresh}
    >
      <RequestContent request={request} skeletonHeights={SKELETON_HEIGHTS}>
        {view => (
          <>
            <RequestBanner request={request} />
            <SensorSummary {...view} />
            <HistorySection sensorId={sensorId} />
            <Button
              variant="secondary"
              icon={FileText}
              label={t('createReport')}
              onPress={openReportForm}
            />
            <ReadingsSection sensorId={sensorId} />
            <DeviceSection {...view} />
          </>
        )}
      </RequestContent>
    </DetailScreenLayout>
  );
}
