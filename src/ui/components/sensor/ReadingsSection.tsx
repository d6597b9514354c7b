import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatError } from '~/common/format/errors';
import { getCachedReadingsPage } from '~/features/History/getCachedReadingsPage';
import { readingsPageRequested, selectSensorHistory } from '~/features/History/historySlice';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { Card } from '~/ui/presentation/Card';
import { ErrorState } from '~/ui/presentation/ErrorState';
import { SectionHeader } from '~/ui/presentation/SectionHeader';
import { Skeleton } from '~/ui/presentation/Skeleton';

import { ReadingsTable } from './ReadingsTable';

const SKELETON_HEIGHTS = [240];

/** The readings of the selected range. Renders nothing when it has none: the chart says so. */
export function ReadingsSection({ sensorId }: { sensorId: string }): ReactElement | null {
  const { t } = useTranslation('sensor');
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { range, histories, page, readings } = useAppSelector(root =>
    selectSensorHistory(root, sensorId)
  );
  const history = histories[range.kind].data;
  const { data, error, isLoading } = readings;
  const changePage = useCallback(
    (nextPage: number) => dispatch(readingsPageRequested(nextPage)),
    [dispatch]
  );

  const shownPage = useMemo(() => {
    if (!error || data?.page === page) return data;
    return range.kind === 'day' && history ? getCachedReadingsPage(history, sensorId, page) : null;
  }, [data, error, history, page, range.kind, sensorId]);
  if (shownPage?.totalCount === 0) return null;

  return (
    <>
      <SectionHeader title={t('readings.title')} />
      {shownPage && (
        <ReadingsTable
          readings={shownPage}
          history={history}
          isChangingPage={shownPage.page !== page}
          onChangePage={changePage}
        />
      )}
      {!shownPage && error && (
        <Card>
          <ErrorState
            title={t('readings.failed')}
            message={formatError(language, error)}
            isRetrying={isLoading}
            onRetry={() => changePage(page)}
          />
        </Card>
      )}
      {!shownPage && !error && <Skeleton heights={SKELETON_HEIGHTS} />}
    </>
  );
}
