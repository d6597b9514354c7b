import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '~/common/constants/colors';
import type { SubscriptionStatus } from '~/features/Subscription/getSubscriptionStatus';
import { Badge } from '~/ui/presentation/Badge';
import type { IconComponent } from '~/ui/presentation/Icon';

export const SUBSCRIPTION_STYLES: Record<SubscriptionStatus, { tone: Tone; icon: IconComponent }> =
  {
    active: { tone: 'normal', icon: BadgeCheck },
    expiring_soon: { tone: 'caution', icon: Hourglass },
    expired: { tone: 'danger', icon: BadgeX },
  };

export function SubscriptionBadge({ status }: { status: SubscriptionStatus }): ReactElement {
  const { t } = useTranslation('subscription');
  return <Badge {...SUBSCRIPTION_STYLES[status]} label={t(`status.${status}`)} />;
}
