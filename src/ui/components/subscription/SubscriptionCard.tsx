import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDate } from '~/common/format/dates';
import { joinWithDots } from '~/common/format/text';
import { selectUserRole } from '~/features/Auth/authSlice';
import { getSubscriptionStatus } from '~/features/Subscription/getSubscriptionStatus';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { Card } from '~/ui/presentation/Card';
import { Column } from '~/ui/presentation/Column';
import { Row } from '~/ui/presentation/Row';
import { Text } from '~/ui/presentation/Text';

import { formatRemainingDays } from './formatRemainingDays';
import { SUBSCRIPTION_STYLES, SubscriptionBadge } from './SubscriptionBadge';
import { TermBar, type SubscriptionProps } from './TermBar';

interface SubscriptionCardProps extends SubscriptionProps {
  onPress: () => void;
}

export function SubscriptionCard({
  subscription,
  today,
  onPress,
}: SubscriptionCardProps): ReactElement {
  const { t } = useTranslation('subscription');
  const language = useLanguage();
  // An owner looks for a customer, while all of a manager's subscriptions have the same one.
  const isOwner = useAppSelector(selectUserRole) === 'owner';
  const { plan, customerName, sensorCount, endDate } = subscription;
  const status = getSubscriptionStatus(endDate, today);
  const sensorsText = t('sensorCount', { ns: 'common', count: sensorCount });
  const endText = t(status === 'expired' ? 'ended' : 'ends', {
    date: formatDate(language, endDate),
  });
  const remainingText = formatRemainingDays(t, endDate, today);
  const accessibilityLabel = [
    plan,
    t(`status.${status}`),
    customerName,
    sensorsText,
    endText,
    remainingText,
  ].join(t('format.listSeparator', { ns: 'common' }));

  return (
    <Card gap="md" accessibilityLabel={accessibilityLabel} onPress={onPress}>
      <Column gap="xs">
        <Row wrap gap="sm" justify="space-between">
          <Text variant="label" style={styles.title}>
            {isOwner ? customerName : plan}
          </Text>
          <SubscriptionBadge status={status} />
        </Row>
        <Text variant="caption" color="textSecondary">
          {joinWithDots([isOwner && plan, sensorsText])}
        </Text>
      </Column>
      <TermBar subscription={subscription} today={today} />
      <Row wrap gap="xs" justify="space-between">
        <Text variant="control" weight="regular">
          {endText}
        </Text>
        <Text
          variant="control"
          color={status === 'active' ? 'textSecondary' : SUBSCRIPTION_STYLES[status].tone}
        >
          {remainingText}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
