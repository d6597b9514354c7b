import type { ReactElement } from 'react';

import { getElapsedShare } from '~/features/Subscription/getElapsedShare';
import { getSubscriptionStatus } from '~/features/Subscription/getSubscriptionStatus';
import type { Subscription } from '~/features/Subscription/subscriptionApi';
import { ProportionBar } from '~/ui/presentation/ProportionBar';

import { SUBSCRIPTION_STYLES } from './SubscriptionBadge';

export interface SubscriptionProps {
  subscription: Subscription;
  today: string;
}

export function TermBar({ subscription, today }: SubscriptionProps): ReactElement {
  const { tone } = SUBSCRIPTION_STYLES[getSubscriptionStatus(subscription.endDate, today)];
  const elapsedPercent = getElapsedShare(subscription, today) * 100;
  return (
    <ProportionBar
      segments={[
        { color: tone, weight: elapsedPercent },
        { color: 'borderStrong', weight: 100 - elapsedPercent },
      ]}
    />
  );
}
