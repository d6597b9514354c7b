import { useNavigation, useScrollToTop } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '~/common/constants/sizes';
import {
  pastReportsRequested,
  reportDeletionRequested,
  selectPastReports,
} from '~/features/Report/pastReportsSlice';
import type { ReportFile } from '~/features/Report/Report';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { LIST_CONTENT_STYLE } from '~/ui/layouts/ScreenLayout';
import { Card } from '~/ui/presentation/Card';
import { Column } from '~/ui/presentation/Column';
import { ConfirmDialog } from '~/ui/presentation/ConfirmDialog';
import { ErrorState } from '~/ui/presentation/ErrorState';
import { InlineError } from '~/ui/presentation/InlineError';
import { List, type ListRef } from '~/ui/presentation/List';
import { ListRow } from '~/ui/presentation/ListRow';
import { SectionHeader } from '~/ui/presentation/SectionHeader';
import { Skeleton } from '~/ui/presentation/Skeleton';

import { PastReportCard } from './PastReportCard';

function ListPlaceholder(): ReactElement {
  const { t } = useTranslation('report');
  const dispatch = useAppDispatch();
  const { items, failure } = useAppSelector(selectPastReports);
  if (failure === 'unreadable') {
    const reloadReports = (): void => void dispatch(pastReportsRequested());
    return <ErrorState message={t('past.unreadable')} onRetry={reloadReports} />;
  }
  if (!items) return <Skeleton heights={[68]} />;
  return (
    <Card isList>
      <ListRow icon={FileText} title={t('past.emptyTitle')} subtitle={t('past.emptyMessage')} />
    </Card>
  );
}

/** The user's reports, below `header`. */
export function PastReportList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { items, failure } = useAppSelector(selectPastReports);
  const [reportToDelete, setReportToDelete] = useState<ReportFile | null>(null);
  const listRef = useRef<ListRef<ReportFile>>(null);
  useScrollToTop(listRef);

  function confirmDeletion(report: ReportFile): void {
    dispatch(reportDeletionRequested(report.id));
    setReportToDelete(null);
  }

  return (
    <>
      <List
        ref={listRef}
        data={items}
        keyExtractor={report => report.id}
        renderItem={({ item: report }) => (
          <View style={styles.row}>
            <PastReportCard
              report={report}
              onOpen={() => navigation.navigate('ReportPreview', { reportId: report.id })}
              onDelete={() => setReportToDelete(report)}
            />
          </View>
        )}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            {header}
            <SectionHeader title={t('past.title')} />
            {failure === 'deleteFailed' && (
              <View style={styles.error}>
                <InlineError message={t('past.deleteFailed')} />
              </View>
            )}
          </Column>
        }
        ListEmptyComponent={ListPlaceholder}
        maintainVisibleContentPosition={{ disabled: true }}
        // The sensor sheet is a child of this list, whose first tap would only close the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
      {reportToDelete && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={t('past.deleteTitle')}
          message={t('past.deleteMessage', { title: reportToDelete.title })}
          confirmLabel={t('common:actions.delete')}
          onConfirm={() => confirmDeletion(reportToDelete)}
          onCancel={() => setReportToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.xs },
  error: { paddingBottom: SPACING.sm },
  row: { paddingBottom: SPACING.md },
});
