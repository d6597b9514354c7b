import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubscriptionStatus } from '~/features/Subscription/getSubscriptionStatus';
import { Badge } from '~/ui/presentation/Badge';
import { Row } from '~/ui/presentation/Row';

import { SUBSCRIPTION_STYLES } from '../subscription/SubscriptionBadge';

/** Renders nothing for an active subscription. */
export function SubscriptionWarning({
  status,
}: {
  status: SubscriptionStatus;
}): ReactElement | null {
  const { t } = useTranslation('sensor');
  if (status === 'active') return null;
  return (
    <Row>
      <Badge label={t(`subscription.${status}`)} {...SUBSCRIPTION_STYLES[status]} />
    </Row>
  );
}
