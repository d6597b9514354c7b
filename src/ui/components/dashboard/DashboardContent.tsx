import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '~/common/constants/sizes';
import { formatError } from '~/common/format/errors';
import type { Fleet } from '~/features/Sensor/Sensor';
import { useLanguage } from '~/ui/hooks/useLanguage';
import type { ScreenRequest } from '~/ui/hooks/useManualRefresh';
import { LIST_CONTENT_STYLE } from '~/ui/layouts/ScreenLayout';
import { CompactBannerContext } from '~/ui/presentation/Banner';
import { EmptyState } from '~/ui/presentation/EmptyState';
import { ErrorState } from '~/ui/presentation/ErrorState';
import { Skeleton } from '~/ui/presentation/Skeleton';

import { AlarmProblemBanner } from '../alarm/AlarmProblemBanner';
import { MuteBanner } from '../mute/MuteBanner';
import { RefusedActionsBanner } from '../offlineQueue/RefusedActionsBanner';
import { RequestBanner } from '../RequestBanner';
import { OverviewRow } from './OverviewRow';
import { SensorList } from './SensorList';
import type { CompactLayout } from './useCompactLayout';

const SKELETON_HEIGHTS = [62, 44, 122, 122, 122];

interface DashboardContentProps extends CompactLayout {
  request: ScreenRequest<Fleet>;
}

/** The banners show in every state: an alarm problem matters even before any sensor has loaded. */
export function DashboardContent({
  request,
  hasCompactBanners,
  hasOverviewButton,
}: DashboardContentProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const language = useLanguage();
  const { data: fleet, error, isRefreshing, refresh } = request;
  const banners = (
    <CompactBannerContext value={hasCompactBanners}>
      <AlarmProblemBanner />
      <MuteBanner />
      <RefusedActionsBanner />
      <RequestBanner request={request} />
    </CompactBannerContext>
  );
  const overviewRow = !hasOverviewButton && <OverviewRow />;

  if (fleet && fleet.items.length > 0) {
    return (
      <SensorList
        fleet={fleet}
        banners={banners}
        overviewRow={overviewRow}
        isRefreshing={isRefreshing}
        onRefresh={refresh}
      />
    );
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {banners}
      {fleet && (
        <>
          {overviewRow}
          <EmptyState
            icon={Thermometer}
            title={t('noSensors')}
            message={t('noSensorsHint')}
            action={{ label: t('checkAgain'), isLoading: isRefreshing, onPress: refresh }}
          />
        </>
      )}
      {!fleet && error && (
        <ErrorState
          title={t('loadFailed')}
          message={formatError(language, error)}
          isRetrying={isRefreshing}
          onRetry={refresh}
        />
      )}
      {!fleet && !error && <Skeleton heights={SKELETON_HEIGHTS} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...LIST_CONTENT_STYLE, flexGrow: 1, gap: SPACING.sm },
});
