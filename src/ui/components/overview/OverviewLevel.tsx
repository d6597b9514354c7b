import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestContent } from '~/ui/components/RequestContent';
import { RequestList } from '~/ui/components/RequestList';
import type { ScreenRequest } from '~/ui/hooks/useManualRefresh';
import { DetailScreenLayout } from '~/ui/layouts/DetailScreenLayout';
import type { HeaderSlots } from '~/ui/layouts/ScreenHeader';
import { EmptyState } from '~/ui/presentation/EmptyState';
import { NotAvailableState } from '~/ui/presentation/NotAvailableState';

import { OverviewCard, type OverviewItem } from './OverviewCard';

interface OverviewLevelProps {
  level: 'customers' | 'sites' | 'rooms';
  request: ScreenRequest<unknown>;
  title?: string;
  subtitle?: HeaderSlots['subtitle'];
  /** Undefined while loading, and when the parent is no longer in the user's scope. */
  items: OverviewItem[] | undefined;
}

/** One level of the drill-down from customers to sites to rooms. */
export function OverviewLevel({
  level,
  request,
  title,
  subtitle,
  items,
}: OverviewLevelProps): ReactElement {
  const { t } = useTranslation('overview');
  const navigation = useNavigation();

  return (
    <DetailScreenLayout
      title={title ?? t('title')}
      subtitle={subtitle}
      isScrollable={false}
      onBack={navigation.goBack}
    >
      <RequestContent request={request} skeletonHeights={[48, 124, 124, 124]}>
        {() =>
          items ? (
            <RequestList
              request={request}
              items={items}
              renderItem={item => <OverviewCard item={item} />}
              emptyState={
                <EmptyState
                  icon={Building2}
                  title={t(`${level}.emptyTitle`)}
                  message={t(`${level}.emptyMessage`)}
                />
              }
              search={{
                label: t(`${level}.search`),
                getTexts: ({ name, details }) => [name, ...details],
                minItemCount: level === 'customers' ? 2 : 6,
              }}
            />
          ) : (
            <NotAvailableState onBack={navigation.goBack} />
          )
        }
      </RequestContent>
    </DetailScreenLayout>
  );
}
