import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '~/common/constants/sizes';
import { formatRecentTime } from '~/common/format/dates';
import { formatDuration } from '~/common/format/durations';
import type { Alert } from '~/features/Alert/Alert';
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
import { Tag } from '~/ui/presentation/Tag';
import { Text } from '~/ui/presentation/Text';

import { getAlertIcon, SEVERITY_TONES } from './alertAppearance';
import { useAlertTags } from './useAlertTags';

export function AlertFacts({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation(['alert', 'common']);
  const language = useLanguage();
  const now = useServerNow();
  const tags = useAlertTags(alert);
  const { severity, metric, sensor, threshold, lastReadingAt } = alert;
  const isOngoing = alert.endedAt === null;
  const isDanger = severity === 'critical' && isOngoing;
  const formatValue = (value: number | null): string => formatAlertValue(language, alert, value);
  const currentCondition =
    metric === 'connectivity' || sensor.state === 'offline'
      ? t(`common:state.${sensor.state}`)
      : formatValue(sensor[metric]);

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
        {alert.status !== 'resolved' && <Stat label={t('detail.now')} value={currentCondition} />}
      </StatGrid>
      <Row wrap style={styles.tags}>
        {isOngoing && (
          <Tag
            icon={Timer}
            label={t('ongoingFor', {
              duration: formatDuration(language, now - Date.parse(alert.startedAt)),
            })}
          />
        )}
        {tags.map(tag => (
          <Tag key={tag.label} {...tag} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  tags: { columnGap: SPACING.md, rowGap: SPACING.xs },
});
