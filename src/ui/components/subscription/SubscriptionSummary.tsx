import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '~/common/format/dates';
import { selectUserRole } from '~/features/Auth/authSlice';
import { getSubscriptionStatus } from '~/features/Subscription/getSubscriptionStatus';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { Banner } from '~/ui/presentation/Banner';
import { Card } from '~/ui/presentation/Card';
import { Row } from '~/ui/presentation/Row';
import { Stat } from '~/ui/presentation/Stat';
import { Text } from '~/ui/presentation/Text';

import { formatRemainingDays } from './formatRemainingDays';
import { SubscriptionBadge } from './SubscriptionBadge';
import { TermBar, type SubscriptionProps } from './TermBar';

export function SubscriptionSummary({ subscription, today }: SubscriptionProps): ReactElement {
  const { t } = useTranslation('subscription');
  const language = useLanguage();
  const isOwner = useAppSelector(selectUserRole) === 'owner';
  const { plan, startDate, endDate } = subscription;
  const status = getSubscriptionStatus(endDate, today);

  return (
    <>
      <Card gap="md">
        <Text variant="headline">{plan}</Text>
        <Row wrap gap="sm" justify="space-between">
          <SubscriptionBadge status={status} />
          <Text variant="control" color="textSecondary">
            {formatRemainingDays(t, endDate, today)}
          </Text>
        </Row>
        <TermBar subscription={subscription} today={today} />
        <Row wrap gap="md" justify="space-between">
          <Stat label={t('startDate')} value={formatDate(language, startDate)} />
          <Stat label={t('endDate')} value={formatDate(language, endDate)} />
        </Row>
      </Card>
      {status !== 'active' && (
        <Banner
          tone="accent"
          icon={Info}
          title={t(isOwner ? 'renewal.ownerTitle' : 'renewal.title')}
          message={t('renewal.message')}
        />
      )}
    </>
  );
}
