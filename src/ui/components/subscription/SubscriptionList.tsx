import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubscriptionStatus } from '~/features/Subscription/getSubscriptionStatus';
import {
  groupSubscriptionsByStatus,
  STATUS_ORDER,
} from '~/features/Subscription/groupSubscriptionsByStatus';
import type { Subscription } from '~/features/Subscription/subscriptionApi';
import { RequestList } from '~/ui/components/RequestList';
import type { ScreenRequest } from '~/ui/hooks/useManualRefresh';
import { useToday } from '~/ui/hooks/useToday';
import { ChipGroup } from '~/ui/presentation/ChipGroup';
import { EmptyState } from '~/ui/presentation/EmptyState';

import { SUBSCRIPTION_STYLES } from './SubscriptionBadge';
import { SubscriptionCard } from './SubscriptionCard';

interface SubscriptionListProps {
  request: ScreenRequest<unknown>;
  subscriptions: Subscription[];
}

export function SubscriptionList({ request, subscriptions }: SubscriptionListProps): ReactElement {
  const { t } = useTranslation('subscription');
  const navigation = useNavigation();
  const today = useToday();
  const [statusFilter, setStatusFilter] = useState<SubscriptionStatus | null>(null);
  const groups = useMemo(
    () => groupSubscriptionsByStatus(subscriptions, today),
    [subscriptions, today]
  );

  const filterChips = (
    <ChipGroup
      label={t('statusFilter')}
      options={[
        { value: null, label: t('all', { ns: 'common' }) },
        ...STATUS_ORDER.map(status => ({ value: status, label: t(`status.${status}`) })),
      ]}
      value={statusFilter}
      onChange={setStatusFilter}
    />
  );

  const emptyState = statusFilter ? (
    <EmptyState
      icon={SUBSCRIPTION_STYLES[statusFilter].icon}
      title={t(`emptyFilter.${statusFilter}`)}
      action={{ label: t('emptyFilter.showAll'), onPress: () => setStatusFilter(null) }}
    />
  ) : (
    <EmptyState icon={BadgeCheck} title={t('empty.title')} message={t('empty.message')} />
  );

  return (
    <RequestList
      request={request}
      items={statusFilter ? groups[statusFilter] : STATUS_ORDER.flatMap(status => groups[status])}
      header={subscriptions.length > 0 && filterChips}
      emptyState={emptyState}
      search={{
        label: t('search'),
        getTexts: ({ customerName, plan }) => [customerName, plan],
        minItemCount: 8,
      }}
      renderItem={subscription => (
        <SubscriptionCard
          subscription={subscription}
          today={today}
          onPress={() =>
            navigation.navigate('SubscriptionDetail', { subscriptionId: subscription.id })
          }
        />
      )}
    />
  );
}
