import { useNavigation, useScrollToTop } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '~/common/constants/sizes';
import type { EvaluatedSensor } from '~/features/Sensor/dashboardRows';
import { selectDashboardRows } from '~/features/Sensor/dashboardSelectors';
import { filtersCleared, selectDashboardFilters } from '~/features/Sensor/dashboardSlice';
import type { Fleet } from '~/features/Sensor/Sensor';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { useServerNow } from '~/ui/hooks/useServerNow';
import { useToday } from '~/ui/hooks/useToday';
import { LIST_CONTENT_STYLE } from '~/ui/layouts/ScreenLayout';
import { Column } from '~/ui/presentation/Column';
import { EmptyState } from '~/ui/presentation/EmptyState';
import { List, type ListRef, type ListRenderItemInfo } from '~/ui/presentation/List';
import { RefreshControl } from '~/ui/presentation/RefreshControl';
import { Row } from '~/ui/presentation/Row';

import { LocationFilters } from './LocationFilters';
import { SensorRow } from './SensorRow';
import { SiteHeading } from './SiteHeading';
import { SummaryTiles } from './SummaryTiles';
import { useRowsInView } from './useRowsInView';

/** About one card beyond each edge. */
const DRAW_DISTANCE = 130;

interface SensorListProps {
  fleet: Fleet;
  /** Scrolls with the list, above the summary. */
  banners: ReactNode;
  overviewRow: ReactNode;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function SensorList({
  fleet,
  banners,
  overviewRow,
  isRefreshing,
  onRefresh,
}: SensorListProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const now = useServerNow();
  const today = useToday();
  const rows = useAppSelector(selectDashboardRows);
  const filters = useAppSelector(selectDashboardFilters);
  const { listedRows, firstDeferredIndex, measureHeader } = useRowsInView(rows, filters);

  const listRef = useRef<ListRef<EvaluatedSensor>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filters]);

  const openSensor = useCallback(
    (sensorId: string) => navigation.navigate('SensorDetail', { sensorId }),
    [navigation]
  );

  // The first site's heading shares a line with the filters, in the list's header.
  const [firstRow] = rows;
  // The room's chip then takes the place of its heading.
  const isRoomFiltered = filters.roomId !== null;

  function renderRow({ item, index }: ListRenderItemInfo<EvaluatedSensor>): ReactElement {
    const previousRow = rows[index - 1];
    return (
      <SensorRow
        row={item}
        hasSiteHeading={index > 0 && previousRow?.site !== item.site}
        hasRoomHeading={previousRow?.room !== item.room && !isRoomFiltered}
        now={now}
        today={today}
        isDeferred={index >= firstDeferredIndex}
        onPress={openSensor}
      />
    );
  }

  return (
    <List
      ref={listRef}
      data={listedRows}
      renderItem={renderRow}
      keyExtractor={row => row.sensor.sensorId}
      drawDistance={DRAW_DISTANCE}
      // A sensor that moves to the top must come into view, not push the list's start away.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
      ListHeaderComponent={
        <Column gap="sm" onLayout={measureHeader}>
          {banners}
          <SummaryTiles />
          {filters.query === '' && overviewRow}
          <Row style={[styles.filters, isRoomFiltered && styles.roomFilter]}>
            {firstRow && <SiteHeading site={firstRow.site} customer={firstRow.customer} />}
            <LocationFilters fleet={fleet} />
          </Row>
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={t('noMatches')}
          message={t('noMatchesHint')}
          action={{ label: t('clearFilters'), onPress: () => dispatch(filtersCleared()) }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // When both do not fit on one line, the filters go above the heading.
  filters: { flexWrap: 'wrap-reverse', columnGap: SPACING.md },
  roomFilter: { flexWrap: 'wrap', marginBottom: SPACING.xs },
});
