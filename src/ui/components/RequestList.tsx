import { useScrollToTop } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '~/common/constants/sizes';
import type { ScreenRequest } from '~/ui/hooks/useManualRefresh';
import { useSearch } from '~/ui/hooks/useSearch';
import { LIST_CONTENT_STYLE } from '~/ui/layouts/ScreenLayout';
import { Column } from '~/ui/presentation/Column';
import { EmptyState } from '~/ui/presentation/EmptyState';
import { List, type ListRef } from '~/ui/presentation/List';
import { RefreshControl } from '~/ui/presentation/RefreshControl';
import { SearchField } from '~/ui/presentation/SearchField';

import { RequestBanner } from './RequestBanner';

interface RequestListProps<Item> {
  request: ScreenRequest<unknown>;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  emptyState: ReactElement;
  search: { label: string; getTexts: (item: Item) => string[]; minItemCount: number };
}

/** A virtualised list of cards with pull to refresh, search and the "Last updated" banner. */
export function RequestList<Item extends { id: string }>({
  request,
  items,
  renderItem,
  header,
  emptyState,
  search,
}: RequestListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { query, setQuery, matches } = useSearch(items, search.getTexts);
  const listRef = useRef<ListRef<Item>>(null);
  useScrollToTop(listRef);
  const noMatchesState = (
    <EmptyState icon={SearchX} title={t('noMatches')} message={t('noMatchesHint')} />
  );

  return (
    <List
      ref={listRef}
      data={matches}
      keyExtractor={item => item.id}
      renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      ListHeaderComponent={
        <Column gap="md" style={styles.row}>
          <RequestBanner request={request} />
          {header}
          {(items.length >= search.minItemCount || query !== '') && (
            <SearchField placeholder={search.label} value={query} onChangeText={setQuery} />
          )}
        </Column>
      }
      ListEmptyComponent={items.length > 0 ? noMatchesState : emptyState}
      // A card that moves to the top must come into view instead of landing above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={LIST_CONTENT_STYLE}
      refreshControl={
        <RefreshControl refreshing={request.isRefreshing} onRefresh={request.refresh} />
      }
    />
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACING.md } });
