import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { subscriptionListSlice } from '~/features/Subscription/subscriptionSlice';
import { RequestContent } from '~/ui/components/RequestContent';
import { SubscriptionList } from '~/ui/components/subscription/SubscriptionList';
import { useRequest } from '~/ui/hooks/useRequest';
import { TabScreenLayout } from '~/ui/layouts/TabScreenLayout';

export function SubscriptionsScreen(): ReactElement {
  const { t } = useTranslation('subscription');
  const request = useRequest(subscriptionListSlice);

  return (
    <TabScreenLayout
      title={t('title')}
      subtitle={request.data?.length ? t('count', { count: request.data.length }) : undefined}
      isScrollable={false}
    >
      <RequestContent request={request} skeletonHeights={[40, 128, 128, 128]}>
        {subscriptions => <SubscriptionList request={request} subscriptions={subscriptions} />}
      </RequestContent>
    </TabScreenLayout>
  );
}
