import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { isUnavailableError } from '~/common/api/ApiError';
import { SPACING } from '~/common/constants/sizes';
import { formatError } from '~/common/format/errors';
import { useLanguage } from '~/ui/hooks/useLanguage';
import type { ScreenRequest } from '~/ui/hooks/useManualRefresh';
import { LIST_CONTENT_STYLE } from '~/ui/layouts/ScreenLayout';
import { ErrorState } from '~/ui/presentation/ErrorState';
import { NotAvailableState } from '~/ui/presentation/NotAvailableState';
import { Skeleton } from '~/ui/presentation/Skeleton';

interface RequestContentProps<Data> {
  request: ScreenRequest<Data>;
  skeletonHeights: readonly number[];
  /** Shown above the loading and error states. */
  header?: ReactNode;
  children: (data: Data) => ReactElement;
}

/** The body of a list screen: its data, or else the loading, error or "Not available" state. */
export function RequestContent<Data>({
  request: { data, error, isRefreshing, refresh },
  skeletonHeights,
  header,
  children,
}: RequestContentProps<Data>): ReactElement {
  const language = useLanguage();
  const navigation = useNavigation();
  if (data !== null) return children(data);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {header}
      {!error && <Skeleton heights={skeletonHeights} />}
      {error && isUnavailableError(error) && <NotAvailableState onBack={navigation.goBack} />}
      {error && !isUnavailableError(error) && (
        <ErrorState
          message={formatError(language, error)}
          isRetrying={isRefreshing}
          onRetry={refresh}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...LIST_CONTENT_STYLE, gap: SPACING.sm },
});
