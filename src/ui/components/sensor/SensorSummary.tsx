import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TEXT_VARIANTS } from '~/common/constants/typography';
import { formatDate } from '~/common/format/dates';
import { formatAge } from '~/common/format/durations';
import { formatPercent, formatTemperature, formatTemperatureRange } from '~/common/format/numbers';
import { getDisplayState } from '~/features/Sensor/getDisplayState';
import { getSubscriptionStatus } from '~/features/Subscription/getSubscriptionStatus';
import { useLanguage } from '~/ui/hooks/useLanguage';
import type { SensorView } from '~/ui/hooks/useSensorDetail';
import { useServerNow } from '~/ui/hooks/useServerNow';
import { useToday } from '~/ui/hooks/useToday';
import { Banner } from '~/ui/presentation/Banner';
import { Card } from '~/ui/presentation/Card';
import { Column } from '~/ui/presentation/Column';
import { Row } from '~/ui/presentation/Row';
import { Stat } from '~/ui/presentation/Stat';
import { StatGrid } from '~/ui/presentation/StatGrid';
import { Text } from '~/ui/presentation/Text';

import { StateBadge } from '../StateBadge';
import { describeState } from './describeState';
import { getBatteryColor, getMetricColor } from './sensorColors';
import { SignalBars } from './SignalBars';
import { SubscriptionWarning } from './SubscriptionWarning';
import { TemperatureValue } from './TemperatureValue';

export function SensorSummary({ sensor, detail }: SensorView): ReactElement {
  const { t } = useTranslation(['sensor', 'common']);
  const language = useLanguage();
  const now = useServerNow();
  const today = useToday();
  const state = getDisplayState(sensor, now);
  const signalLevel = state === 'offline' ? 0 : (sensor.signal ?? 0);

  return (
    <>
      {detail?.hasAlarmRecipient === false && !detail.retiredAt && (
        <Banner
          tone="caution"
          icon={BellOff}
          title={t('noRecipient')}
          message={t('noRecipientHint')}
        />
      )}
      <Column gap="xs">
        <Row wrap align="flex-start" justify="space-between">
          <Column accessible accessibilityLabel={formatTemperature(language, sensor.temperature)}>
            <TemperatureValue
              celsius={sensor.temperature}
              variant="hero"
              color={getMetricColor(sensor, state, 'temperature') ?? 'text'}
            />
          </Column>
          <Column gap="sm" align="flex-end">
            <StateBadge state={state} cause={sensor.stateCause} />
            {sensor.lastReadingAt && (
              <Text variant="caption" color="textSecondary">
                {formatAge(language, now - Date.parse(sensor.lastReadingAt))}
              </Text>
            )}
          </Column>
        </Row>
        <Text color="textSecondary">
          {detail?.retiredAt
            ? t('common:retiredOn', { date: formatDate(language, detail.retiredAt) })
            : describeState(language, sensor, state, now)}
        </Text>
        <SubscriptionWarning status={getSubscriptionStatus(sensor.subscriptionEndDate, today)} />
      </Column>
      <Card>
        <StatGrid>
          <Stat
            label={t('common:metric.humidity')}
            value={formatPercent(language, sensor.humidity)}
            color={getMetricColor(sensor, state, 'humidity')}
          />
          <Stat
            label={t('common:metric.battery')}
            value={formatPercent(language, sensor.battery)}
            color={getBatteryColor(sensor)}
          />
          <Stat
            label={t('common:metric.signal')}
            value={t('signalStrength', { level: signalLevel })}
          >
            <Row style={styles.signal}>
              <SignalBars level={signalLevel} />
            </Row>
          </Stat>
          <Stat
            label={t('limits')}
            value={formatTemperatureRange(language, sensor.tempMin, sensor.tempMax)}
          />
        </StatGrid>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ signal: { height: TEXT_VARIANTS.label.lineHeight } });
