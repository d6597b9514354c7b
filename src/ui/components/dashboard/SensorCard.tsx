import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Droplet from 'lucide-react-native/icons/droplet';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '~/common/constants/sizes';
import { MINUTE_MS } from '~/common/constants/time';
import { formatAge } from '~/common/format/durations';
import { formatPercent, formatTemperature } from '~/common/format/numbers';
import { i18n } from '~/common/translations/i18n';
import { formatMeasuredValue, getFractionDigits } from '~/features/History/formatMetric';
import { getMetricLimits } from '~/features/History/limits';
import { getSignalLevel } from '~/features/Sensor/getSignalLevel';
import type { SensorState, SensorStatus } from '~/features/Sensor/Sensor';
import type { SubscriptionStatus } from '~/features/Subscription/getSubscriptionStatus';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { Card } from '~/ui/presentation/Card';
import { Row } from '~/ui/presentation/Row';
import { Tag } from '~/ui/presentation/Tag';
import { Text } from '~/ui/presentation/Text';

import { getBatteryColor, getMetricColor } from '../sensor/sensorColors';
import { SignalBars } from '../sensor/SignalBars';
import { SubscriptionWarning } from '../sensor/SubscriptionWarning';
import { TemperatureValue } from '../sensor/TemperatureValue';
import { StateBadge } from '../StateBadge';
import { Sparkline } from './Sparkline';

interface SensorCardProps {
  sensor: SensorStatus;
  state: SensorState;
  /** Whole minutes, so that the clock renders the card once a minute. Null without a reading. */
  ageMin: number | null;
  subscriptionStatus: SubscriptionStatus;
  onPress: (sensorId: string) => void;
}

export const SensorCard = memo(function SensorCard({
  sensor,
  state,
  ageMin,
  subscriptionStatus,
  onPress,
}: SensorCardProps): ReactElement {
  const language = useLanguage();
  const t = i18n.getFixedT(language, ['common', 'sensor']);
  const { temperature, humidity, battery } = sensor;
  const signalLevel = getSignalLevel(sensor, state);
  const age =
    ageMin === null ? t('sensor:status.neverReported') : formatAge(language, ageMin * MINUTE_MS);
  const batteryColor = getBatteryColor(sensor);
  const fractionDigits = getFractionDigits(
    'temperature',
    temperature,
    getMetricLimits(sensor, 'temperature')
  );
  const humidityText = formatMeasuredValue(
    language,
    'humidity',
    humidity,
    getMetricLimits(sensor, 'humidity')
  );

  const sentence = [
    sensor.name,
    t(`state.${state}`),
    temperature !== null && formatTemperature(language, temperature, fractionDigits),
    humidity !== null && `${t('metric.humidity')} ${humidityText}`,
    battery !== null && `${t('metric.battery')} ${formatPercent(language, battery)}`,
    `${t('metric.signal')} ${t('sensor:signalStrength', { level: signalLevel })}`,
    age,
    subscriptionStatus !== 'active' && t(`sensor:subscription.${subscriptionStatus}`),
  ]
    .filter(Boolean)
    .join(t('format.listSeparator'));

  return (
    <Card
      testID="sensor-card"
      accessibilityLabel={sentence}
      isDanger={state === 'danger'}
      gap="xs"
      onPress={() => onPress(sensor.sensorId)}
      style={styles.card}
    >
      <Row wrap gap="sm">
        <Text variant="label" numberOfLines={2} style={styles.name}>
          {sensor.name}
        </Text>
        <StateBadge state={state} cause={sensor.stateCause} />
      </Row>
      <Row gap="md" justify="space-between">
        <TemperatureValue
          celsius={temperature}
          fractionDigits={fractionDigits}
          variant="value"
          color={getMetricColor(sensor, state, 'temperature') ?? 'text'}
        />
        <Sparkline sensor={sensor} state={state} />
      </Row>
      <Row wrap justify="space-between" style={styles.footer}>
        <Row gap="md">
          {humidity !== null && (
            <Tag
              icon={Droplet}
              label={humidityText}
              color={getMetricColor(sensor, state, 'humidity')}
            />
          )}
          <Tag
            icon={batteryColor ? BatteryLow : BatteryMedium}
            label={formatPercent(language, battery)}
            color={batteryColor}
          />
          <SignalBars level={signalLevel} />
        </Row>
        <Text variant="caption" color="textSecondary">
          {age}
        </Text>
      </Row>
      {subscriptionStatus !== 'active' && <SubscriptionWarning status={subscriptionStatus} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm, paddingVertical: SPACING.md },
  footer: { columnGap: SPACING.md, rowGap: SPACING.xs },
  // A large badge wraps below the name instead of squeezing it.
  name: { flexGrow: 1, flexBasis: 120 },
});
