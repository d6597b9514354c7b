import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatRecentTime } from '~/common/format/dates';
import { isOngoingCritical, type Alert } from '~/features/Alert/Alert';
import {
  formatAlertLimit,
  formatAlertTitle,
  formatAlertValue,
} from '~/features/Alert/describeAlert';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { useServerNow } from '~/ui/hooks/useServerNow';
import { Badge } from '~/ui/presentation/Badge';
import { Card } from '~/ui/presentation/Card';
import { Row } from '~/ui/presentation/Row';
import { Stat } from '~/ui/presentation/Stat';
import { StatGrid } from '~/ui/presentation/StatGrid';
import { Text } from '~/ui/presentation/Text';

import { getAlertIcon, SEVERITY_TONES } from './alertAppearance';
import { AlertTags } from './AlertTags';
import { CurrentValue } from './CurrentValue';
import { useAlertTags } from './useAlertTags';

export function AlertFacts({ alert, isStale }: { alert: Alert; isStale: boolean }): ReactElement {
  const { t } = useTranslation(['alert', 'common']);
  const language = useLanguage();
  const now = useServerNow();
  const tags = useAlertTags(alert, now);
  const { severity, metric, sensor, threshold, lastReadingAt } = alert;
  const isDanger = isOngoingCritical(alert);
  const formatValue = (value: number | null): string => formatAlertValue(language, alert, value);
  const isResolved = alert.status === 'resolved';
  const isStillOffline = metric === 'connectivity' && alert.endedAt === null;
  const resolvedTag = { label: t('status.resolved'), icon: CircleCheck, color: 'normal' } as const;
  const currentValue =
    metric === 'connectivity' || sensor.state === 'offline' ? null : sensor[metric];

  return (
    <Card isDanger={isDanger} gap="md">
      <Row wrap gap="sm" justify="space-between">
        <Text variant="headline" role="heading" style={styles.title}>
          {formatAlertTitle(language, alert)}
        </Text>
        <Badge
          label={t(`severity.${severity}`)}
          tone={SEVERITY_TONES[severity]}
          icon={getAlertIcon(alert)}
          isFilled={isDanger}
        />
      </Row>
      {!isResolved && currentValue !== null && (
        <CurrentValue alert={alert} value={currentValue} isStale={isStale} />
      )}
      <StatGrid>
        <Stat
          label={t('detail.started')}
          value={formatRecentTime(language, alert.startedAt, now)}
        />
        {lastReadingAt && (
          <Stat
            label={t('detail.lastReading')}
            value={formatRecentTime(language, lastReadingAt, now)}
          />
        )}
        {threshold !== null && <Stat label={t('detail.value')} value={formatValue(alert.value)} />}
        {threshold !== null && (
          <Stat label={t('detail.limit')} value={formatAlertLimit(language, alert, threshold)} />
        )}
        {alert.peakValue !== alert.value && (
          <Stat label={t('detail.peak')} value={formatValue(alert.peakValue)} />
        )}
        {!isResolved && !isStillOffline && currentValue === null && (
          <Stat label={t('detail.now')} value={t(`common:state.${sensor.state}`)} />
        )}
      </StatGrid>
      <AlertTags tags={isResolved ? [resolvedTag, ...tags] : tags} />
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
