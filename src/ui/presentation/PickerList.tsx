import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '~/common/constants/colors';
import { SPACING } from '~/common/constants/sizes';
import { useIsLargeText } from '~/ui/hooks/useIsLargeText';

import { ChoiceRow, type ChoiceRole } from './ChoiceRow';
import { EmptyState } from './EmptyState';
import { List } from './List';
import { LIST_ROW_HEIGHT } from './ListRow';
import { buildPickerRows, type PickerOption, type PickerRow } from './pickerRows';
import { Row } from './Row';
import { SearchField } from './SearchField';
import { Text } from './Text';

const MIN_VISIBLE_ROW_COUNT = 5;
const MAX_VISIBLE_ROW_COUNT = 10;

interface PickerListProps {
  options: readonly PickerOption[];
  role: ChoiceRole;
  selectedIds: ReadonlySet<string>;
  onPressOption: (id: string) => void;
  renderGroupAction?: (optionIds: string[], title: string) => ReactNode;
}

/** The search field and virtualised list inside the picker sheets. */
export function PickerList({
  options,
  role,
  selectedIds,
  onPressOption,
  renderGroupAction,
}: PickerListProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [query, setQuery] = useState('');
  const rows = useMemo(() => buildPickerRows(options, query), [options, query]);
  // The height ignores the query, so that the sheet does not jump while the user types.
  const visibleRowCount = Math.min(
    Math.max(options.length + 1, MIN_VISIBLE_ROW_COUNT),
    MAX_VISIBLE_ROW_COUNT
  );

  function renderRow({ item, index }: { item: PickerRow; index: number }): ReactElement {
    if (item.type === 'group') {
      return (
        <Row
          wrap={isLargeText}
          justify="space-between"
          style={[styles.group, index > 0 && styles.divided]}
        >
          <Text variant="control" color="textSecondary" role="heading" style={styles.groupTitle}>
            {item.title}
          </Text>
          {renderGroupAction?.(item.optionIds, item.title)}
        </Row>
      );
    }
    const { id, label, description } = item.option;
    return (
      <ChoiceRow
        role={role}
        title={label}
        subtitle={description}
        isSelected={selectedIds.has(id)}
        onPress={() => onPressOption(id)}
      />
    );
  }

  return (
    <>
      <SearchField value={query} onChangeText={setQuery} />
      <View style={[styles.list, { height: visibleRowCount * LIST_ROW_HEIGHT }]}>
        <List
          data={rows}
          renderItem={renderRow}
          keyExtractor={row => (row.type === 'group' ? `group:${row.title}` : row.option.id)}
          getItemType={row => row.type}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ListEmptyComponent={
            <EmptyState icon={SearchX} title={t('noMatches')} message={t('noMatchesHint')} />
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
  group: { columnGap: SPACING.md, paddingTop: SPACING.sm },
  divided: { borderTopWidth: 1, borderTopColor: COLORS.border },
  groupTitle: { flexShrink: 1 },
});
