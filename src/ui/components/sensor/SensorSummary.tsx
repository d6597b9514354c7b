import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '~/common/constants/sizes';
import { TEXT_VARIANTS } from '~/common/constants/typography';
import { formatDate } from '~/common/format/dates';
import { formatAge } from '~/common/format/durations';
import { formatPercent, formatTemperatureRange } from '~/common/format/numbers';
import { formatMeasuredValue, getFractionDigits } from '~/features/History/formatMetric';
import { getMetricLimits } from '~/features/History/limits';
import { getDisplayState } from '~/features/Sensor/getDisplayState';
import { getSignalLevel } from '~/features/Sensor/getSignalLevel';
import { getSubscriptionStatus } from '~/features/Subscription/getSubscriptionStatus';
import { useIsLargeText } from '~/ui/hooks/useIsLargeText';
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
  const isLargeText = useIsLargeText();
  const { temperature, humidity, lastReadingAt } = sensor;
  const temperatureLimits = getMetricLimits(sensor, 'temperature');
  const state = getDisplayState(sensor, now);
  const signalLevel = getSignalLevel(sensor, state);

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
        <Row wrap justify="space-between" style={styles.line}>
          <Column
            accessible
            accessibilityLabel={formatMeasuredValue(
              language,
              'temperature',
              temperature,
              temperatureLimits
            )}
          >
            <TemperatureValue
              celsius={temperature}
              fractionDigits={getFractionDigits('temperature', temperature, temperatureLimits)}
              variant="hero"
              color={getMetricColor(sensor, state, 'temperature') ?? 'text'}
            />
          </Column>
          <StateBadge state={state} cause={sensor.stateCause} />
        </Row>
        <Row wrap justify="space-between" style={styles.line}>
          <Text color="textSecondary" style={styles.description}>
            {detail?.retiredAt
              ? t('common:retiredOn', { date: formatDate(language, detail.retiredAt) })
              : describeState(language, sensor, state, now)}
          </Text>
          {/* The description of an offline sensor already states the reading's age. */}
          {lastReadingAt && state !== 'offline' && (
            <Text variant="caption" color="textSecondary">
              {formatAge(language, now - Date.parse(lastReadingAt))}
            </Text>
          )}
        </Row>
        <SubscriptionWarning status={getSubscriptionStatus(sensor.subscriptionEndDate, today)} />
      </Column>
      <Card>
        <StatGrid>
          <Stat
            label={t('common:metric.humidity')}
            value={formatMeasuredValue(
              language,
              'humidity',
              humidity,
              getMetricLimits(sensor, 'humidity')
            )}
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
            {isLargeText ? null : (
              <Row style={styles.signal}>
                <SignalBars level={signalLevel} />
              </Row>
            )}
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

const styles = StyleSheet.create({
  line: { columnGap: SPACING.md },
  description: { flexShrink: 1 },
  signal: { height: TEXT_VARIANTS.label.lineHeight },
});
