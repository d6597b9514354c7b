import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '~/common/constants/colors';
import { CELSIUS, formatNumber, MISSING_VALUE } from '~/common/format/numbers';
import { isolateLeftToRight } from '~/common/format/text';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { Row } from '~/ui/presentation/Row';
import { Text } from '~/ui/presentation/Text';

interface TemperatureValueProps {
  celsius: number | null;
  fractionDigits?: number;
  variant: 'value' | 'hero';
  color: ColorName;
}

/** A large number with a small raised unit. It reads left to right in both languages. */
export const TemperatureValue = memo(function TemperatureValue({
  celsius,
  fractionDigits = 1,
  variant,
  color,
}: TemperatureValueProps): ReactElement {
  const language = useLanguage();
  const isHero = variant === 'hero';
  return (
    <Row align="flex-start" gap="xxs" style={{ direction: 'ltr' }}>
      <Text variant={variant} color={color} style={styles.number}>
        {celsius === null ? MISSING_VALUE : formatNumber(language, celsius, fractionDigits)}
      </Text>
      {celsius !== null && (
        <Text
          variant={isHero ? 'headline' : 'body'}
          weight="medium"
          color={color}
          style={[styles.unit, isHero && styles.heroUnit]}
        >
          {isolateLeftToRight(language, CELSIUS)}
        </Text>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  number: { letterSpacing: -1 },
  unit: { marginTop: 4 },
  heroUnit: { marginTop: 8 },
});
