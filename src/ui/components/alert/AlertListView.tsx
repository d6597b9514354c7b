import { useScrollToTop } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '~/common/constants/sizes';
import { formatDay } from '~/common/format/dates';
import type { Alert } from '~/features/Alert/Alert';
import type { AlertList } from '~/features/Alert/alertSelectors';
import { nextAlertPageRequested, nextAlertPageRetried } from '~/features/Alert/alertSlice';
import { MuteBanner } from '~/ui/components/mute/MuteBanner';
import { RefusedActionsBanner } from '~/ui/components/offlineQueue/RefusedActionsBanner';
import { RequestBanner } from '~/ui/components/RequestBanner';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useLanguage } from '~/ui/hooks/useLanguage';
import type { ScreenRequest } from '~/ui/hooks/useManualRefresh';
import { useServerNow } from '~/ui/hooks/useServerNow';
import { LIST_CONTENT_STYLE } from '~/ui/layouts/ScreenLayout';
import { Column } from '~/ui/presentation/Column';
import { ErrorState } from '~/ui/presentation/ErrorState';
import { List, type ListRef } from '~/ui/presentation/List';
import { RefreshControl } from '~/ui/presentation/RefreshControl';
import { Skeleton } from '~/ui/presentation/Skeleton';
import { Text } from '~/ui/presentation/Text';

import { AlertCard } from './AlertCard';
import { NoAlertsState } from './NoAlertsState';

interface AlertListViewProps {
  request: ScreenRequest<unknown>;
  list: AlertList;
  header: ReactNode;
}

export function AlertListView({ request, list, header }: AlertListViewProps): ReactElement {
  const { t } = useTranslation('alert');
  const language = useLanguage();
  const now = useServerNow();
  const dispatch = useAppDispatch();
  const { alerts, nextPageState } = list;
  const listRef = useRef<ListRef<Alert>>(null);
  useScrollToTop(listRef);

  return (
    <List
      ref={listRef}
      data={alerts}
      keyExtractor={alert => alert.id}
      renderItem={({ item: alert, index }) => {
        const previousAlert = alerts[index - 1];
        const startsDay = !previousAlert || !isSameDay(previousAlert.startedAt, alert.startedAt);
        return (
          <Column gap="sm" style={styles.row}>
            {startsDay && (
              <Text variant="caption" color="textSecondary" role="heading">
                {formatDay(language, alert.startedAt, now)}
              </Text>
            )}
            <AlertCard alert={alert} now={now} />
          </Column>
        );
      }}
      ListHeaderComponent={
        <Column gap="sm" style={styles.header}>
          {header}
          <MuteBanner />
          <RefusedActionsBanner />
          <RequestBanner request={request} />
        </Column>
      }
      ListEmptyComponent={<NoAlertsState />}
      ListFooterComponent={
        <>
          {nextPageState === 'loading' && <Skeleton heights={[120]} />}
          {nextPageState === 'failed' && (
            <ErrorState
              message={t('loadMoreFailed')}
              onRetry={() => dispatch(nextAlertPageRetried())}
            />
          )}
        </>
      }
      onEndReached={() => nextPageState === 'available' && dispatch(nextAlertPageRequested())}
      onEndReachedThreshold={2}
      // A new alert must come into view instead of landing above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_CONTENT_STYLE}
      refreshControl={
        <RefreshControl refreshing={request.isRefreshing} onRefresh={request.refresh} />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  row: { paddingBottom: SPACING.md },
});
