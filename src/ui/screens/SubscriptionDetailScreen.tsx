import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { subscriptionDetailSlice } from '~/features/Subscription/subscriptionSlice';
import { RequestContent } from '~/ui/components/RequestContent';
import { RequestList } from '~/ui/components/RequestList';
import { CoveredSensorCard } from '~/ui/components/subscription/CoveredSensorCard';
import { SubscriptionSummary } from '~/ui/components/subscription/SubscriptionSummary';
import type { RootScreenProps } from '~/ui/containers/routes';
import { useRequest } from '~/ui/hooks/useRequest';
import { useToday } from '~/ui/hooks/useToday';
import { DetailScreenLayout } from '~/ui/layouts/DetailScreenLayout';
import { EmptyState } from '~/ui/presentation/EmptyState';
import { SectionHeader } from '~/ui/presentation/SectionHeader';
import { Text } from '~/ui/presentation/Text';

export function SubscriptionDetailScreen({
  navigation,
  route,
}: RootScreenProps<'SubscriptionDetail'>): ReactElement {
  const { t } = useTranslation('subscription');
  const request = useRequest(subscriptionDetailSlice, route.params.subscriptionId);
  const today = useToday();

  return (
    <DetailScreenLayout
      title={t('detailTitle')}
      subtitle={request.data?.customerName}
      isScrollable={false}
      onBack={navigation.goBack}
    >
      <RequestContent request={request} skeletonHeights={[176, 32, 136, 136]}>
        {subscription => (
          <RequestList
            request={request}
            items={subscription.sensors}
            header={
              <>
                <SubscriptionSummary subscription={subscription} today={today} />
                <SectionHeader
                  title={t('sensors.title')}
                  action={<Text color="textSecondary">{subscription.sensorCount}</Text>}
                />
              </>
            }
            emptyState={
              <EmptyState
                icon={Thermometer}
                title={t('sensors.emptyTitle')}
                message={t('sensors.emptyMessage')}
              />
            }
            search={{
              label: t('sensors.search'),
              getTexts: ({ name, siteName, roomName, imei }) => [name, siteName, roomName, imei],
              minItemCount: 5,
            }}
            renderItem={sensor => (
              <CoveredSensorCard
                sensor={sensor}
                onPress={() => navigation.navigate('SensorDetail', { sensorId: sensor.id })}
              />
            )}
          />
        )}
      </RequestContent>
    </DetailScreenLayout>
  );
}
