import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '~/common/constants/sizes';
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
    <Row style={styles.row}>
      <Badge label={t(`subscription.${status}`)} {...SUBSCRIPTION_STYLES[status]} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginTop: SPACING.xs } });
