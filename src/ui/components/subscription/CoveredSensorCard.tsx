import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CoveredSensor } from '~/features/Subscription/subscriptionApi';
import { Card } from '~/ui/presentation/Card';
import { Column } from '~/ui/presentation/Column';
import { Divider } from '~/ui/presentation/Divider';
import { DottedText } from '~/ui/presentation/DottedText';
import { Icon } from '~/ui/presentation/Icon';
import { Row } from '~/ui/presentation/Row';
import { Stat } from '~/ui/presentation/Stat';
import { Text } from '~/ui/presentation/Text';

interface CoveredSensorCardProps {
  sensor: CoveredSensor;
  onPress: () => void;
}

export function CoveredSensorCard({ sensor, onPress }: CoveredSensorCardProps): ReactElement {
  const { t } = useTranslation('subscription');
  const { name, siteName, roomName, imei, model } = sensor;
  const accessibilityLabel = [
    name,
    siteName,
    roomName,
    `${t('sensors.imei')} ${imei}`,
    `${t('sensors.model')} ${model}`,
  ].join(t('format.listSeparator', { ns: 'common' }));

  return (
    <Card gap="md" accessibilityLabel={accessibilityLabel} onPress={onPress}>
      <Row gap="sm">
        <Column flex={1} gap="xxs">
          <Text variant="label">{name}</Text>
          <DottedText parts={[siteName, roomName]} />
        </Column>
        <Icon icon={ChevronRight} isDirectional />
      </Row>
      <Divider />
      <Row wrap gap="xl">
        <Stat label={t('sensors.imei')} value={imei} />
        <Stat label={t('sensors.model')} value={model} />
      </Row>
    </Card>
  );
}
