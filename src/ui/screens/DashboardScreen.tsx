import { useFocusEffect } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '~/common/constants/sizes';
import { formatRecentTime } from '~/common/format/dates';
import { joinWithDots } from '~/common/format/text';
import { selectStateCounts } from '~/features/Sensor/dashboardSelectors';
import { dashboardVisibilityChanged, searchQueryChanged } from '~/features/Sensor/dashboardSlice';
import { fleetRequested, selectFleetRequest } from '~/features/Sensor/sensorSlice';
import { DashboardContent } from '~/ui/components/dashboard/DashboardContent';
import { OverviewButton } from '~/ui/components/dashboard/OverviewButton';
import { SensorSearch } from '~/ui/components/dashboard/SensorSearch';
import { useCompactLayout } from '~/ui/components/dashboard/useCompactLayout';
import { MuteSettingsButton } from '~/ui/components/MuteSettingsButton';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { useManualRefresh } from '~/ui/hooks/useManualRefresh';
import { useServerNow } from '~/ui/hooks/useServerNow';
import { TabScreenLayout } from '~/ui/layouts/TabScreenLayout';
import { Button } from '~/ui/presentation/Button';
import { IconButton } from '~/ui/presentation/IconButton';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const language = useLanguage();
  const now = useServerNow();
  const dispatch = useAppDispatch();
  const request = useManualRefresh(useAppSelector(selectFleetRequest), () =>
    dispatch(fleetRequested())
  );
  const sensorCount = useAppSelector(state =>
    Object.values(selectStateCounts(state)).reduce((sum, count) => sum + count)
  );
  const layout = useCompactLayout(request);
  const [isSearching, setIsSearching] = useState(false);

  useFocusEffect(
    useCallback(() => {
      dispatch(dashboardVisibilityChanged(true));
      return () => dispatch(dashboardVisibilityChanged(false));
    }, [dispatch])
  );

  function toggleSearch(): void {
    if (isSearching) dispatch(searchQueryChanged(''));
    setIsSearching(!isSearching);
  }

  const hasSensors = Boolean(request.data?.items.length);
  const subtitle =
    request.data &&
    joinWithDots([
      t('common:sensorCount', { count: sensorCount }),
      t('updated', { time: formatRecentTime(language, request.data.serverTime, now) }),
    ]);

  return (
    <TabScreenLayout
      title={t('title')}
      subtitle={subtitle ?? undefined}
      actions={
        isSearching ? (
          <Button
            variant="text"
            label={t('common:actions.close')}
            accessibilityLabel={t('closeSearch')}
            onPress={toggleSearch}
            style={styles.closeSearch}
          />
        ) : (
          <>
            {layout.hasOverviewButton && <OverviewButton />}
            {hasSensors && (
              <IconButton icon={Search} label={t('searchSensors')} onPress={toggleSearch} />
            )}
            <MuteSettingsButton />
          </>
        )
      }
      toolbar={isSearching && <SensorSearch />}
      isScrollable={false}
    >
      <DashboardContent request={request} {...layout} />
    </TabScreenLayout>
  );
}

const styles = StyleSheet.create({ closeSearch: { marginEnd: SPACING.md } });
