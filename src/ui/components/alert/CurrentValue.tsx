import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '~/common/constants/sizes';
import type { Alert } from '~/features/Alert/Alert';
import { formatAlertValue } from '~/features/Alert/describeAlert';
import { getFractionDigits } from '~/features/History/formatMetric';
import { getBreach, getThresholdLimits } from '~/features/History/limits';
import { TemperatureValue } from '~/ui/components/sensor/TemperatureValue';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { Row } from '~/ui/presentation/Row';
import { Text } from '~/ui/presentation/Text';

interface CurrentValueProps {
  alert: Alert;
  value: number;
  /** The last refresh failed. */
  isStale: boolean;
}

/** The sensor's latest value of the alert's metric, in red while it is beyond the alert's limit. */
export function CurrentValue({ alert, value, isStale }: CurrentValueProps): ReactElement {
  const { t } = useTranslation('alert');
  const text = formatAlertValue(useLanguage(), alert, value);
  const limits = getThresholdLimits(alert.direction, alert.threshold);
  const isNormal = alert.metric !== 'battery' && alert.sensor.state === 'normal';
  const label = isStale ? t('detail.lastKnown') : t(isNormal ? 'detail.nowNormal' : 'detail.now');
  const color = alert.metric !== 'battery' && getBreach(value, limits) ? 'danger' : 'text';

  return (
    <Row wrap gap="sm" align="flex-end" accessible accessibilityLabel={`${label}: ${text}`}>
      {alert.metric === 'temperature' ? (
        <TemperatureValue
          celsius={value}
          fractionDigits={getFractionDigits('temperature', value, limits)}
          variant="value"
          color={color}
        />
      ) : (
        <Text variant="value" color={color}>
          {text}
        </Text>
      )}
      <Text color={isNormal && !isStale ? 'normal' : 'textSecondary'} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { paddingBottom: SPACING.xs } });
