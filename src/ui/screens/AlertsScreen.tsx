import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAlertPageId } from '~/features/Alert/alertApi';
import { selectAlertList } from '~/features/Alert/alertSelectors';
import { alertPageSlice, selectAlertFilter } from '~/features/Alert/alertSlice';
import { AlertFilters } from '~/ui/components/alert/AlertFilters';
import { AlertListView } from '~/ui/components/alert/AlertListView';
import { MuteSettingsButton } from '~/ui/components/MuteSettingsButton';
import { RequestContent } from '~/ui/components/RequestContent';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { useIsLargeText } from '~/ui/hooks/useIsLargeText';
import { useRequest } from '~/ui/hooks/useRequest';
import { TabScreenLayout } from '~/ui/layouts/TabScreenLayout';

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation('alert');
  const firstPageId = getAlertPageId(useAppSelector(selectAlertFilter), 1);
  const list = useAppSelector(selectAlertList);
  const request = {
    ...useRequest(alertPageSlice, firstPageId),
    data: list.updatedAt === null ? null : list,
    updatedAt: list.updatedAt,
  };
  // With large text, fixed filters would take half of the screen.
  const isLargeText = useIsLargeText();
  const scrollingFilters = isLargeText && <AlertFilters />;

  return (
    <TabScreenLayout
      title={t('title')}
      actions={<MuteSettingsButton />}
      toolbar={!isLargeText && <AlertFilters />}
      isScrollable={false}
    >
      <RequestContent
        request={request}
        skeletonHeights={[120, 120, 120, 120]}
        header={scrollingFilters}
      >
        {() => (
          <AlertListView
            key={firstPageId}
            request={request}
            list={list}
            header={scrollingFilters}
          />
        )}
      </RequestContent>
    </TabScreenLayout>
  );
}
