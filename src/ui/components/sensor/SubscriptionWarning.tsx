import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubscriptionStatus } from '~/features/Subscription/getSubscriptionStatus';
import { Badge } from '~/ui/presentation/Badge';
import { Row } from '~/ui/presentation/Row';

const APPEARANCES = {
  expiring_soon: { icon: CalendarClock, tone: 'caution' },
  expired: { icon: CalendarX, tone: 'danger' },
} as const;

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
      <Badge label={t(`subscription.${status}`)} {...APPEARANCES[status]} />
    </Row>
  );
}
