import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COLORS } from '~/common/constants/colors';
import { RADIUS, SPACING } from '~/common/constants/sizes';
import { joinWithDots } from '~/common/format/text';
import type { AlertPushData } from '~/common/services/PushGateway';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { Column } from '~/ui/presentation/Column';
import { Icon } from '~/ui/presentation/Icon';
import { Row } from '~/ui/presentation/Row';
import { Text } from '~/ui/presentation/Text';

import { describeRing } from './describeRing';

/** A power cut can raise hundreds of alarms; the Alerts tab lists them all. */
const MAX_ROW_COUNT = 3;

export function OtherRings({ rings }: { rings: AlertPushData[] }): ReactElement {
  const { t } = useTranslation('alarm');
  const language = useLanguage();

  return (
    <Column gap="md" style={styles.panel}>
      <Text variant="control" weight="bold" role="heading">
        {t('ringing.otherAlarms', { count: rings.length })}
      </Text>
      {rings.slice(0, MAX_ROW_COUNT).map(ring => {
        const { icon, headline, value } = describeRing(language, ring);
        return (
          <Row key={ring.alertId} gap="md" accessible>
            <Icon icon={icon} color="text" />
            <Column flex={1}>
              <Text variant="label">{ring.sensorName}</Text>
              <Text variant="caption">{joinWithDots([headline, ring.roomName])}</Text>
            </Column>
            {value && <Text variant="label">{value}</Text>}
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.lg, borderRadius: RADIUS.lg, backgroundColor: COLORS.surfaceAlarm },
});
