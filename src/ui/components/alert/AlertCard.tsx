import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatTime } from '~/common/format/dates';
import { isOngoingCritical, type Alert } from '~/features/Alert/Alert';
import { formatAlertCause } from '~/features/Alert/describeAlert';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { Card } from '~/ui/presentation/Card';
import { Column } from '~/ui/presentation/Column';
import { DottedText } from '~/ui/presentation/DottedText';
import { IconTile } from '~/ui/presentation/IconTile';
import { Row } from '~/ui/presentation/Row';
import { Text } from '~/ui/presentation/Text';

import { getAlertIcon, SEVERITY_TONES } from './alertAppearance';
import { AlertTags } from './AlertTags';
import { useAlertTags } from './useAlertTags';

interface AlertCardProps {
  alert: Alert;
  /** Epoch milliseconds on the server's clock. */
  now: number;
}

export const AlertCard = memo(function AlertCard({ alert, now }: AlertCardProps): ReactElement {
  const { t } = useTranslation(['alert', 'common']);
  const language = useLanguage();
  const navigation = useNavigation();
  const tags = useAlertTags(alert, now);
  const { name, siteName, roomName } = alert.sensor;
  const tone = SEVERITY_TONES[alert.severity];
  const severity = t(`severity.${alert.severity}`);
  // The card stands under the heading of its day.
  const cause = formatAlertCause(language, alert, alert.startedAt);
  const time = formatTime(language, alert.startedAt);
  const spokenParts = [
    name,
    severity,
    cause,
    siteName,
    roomName,
    time,
    ...tags.map(tag => tag.label),
  ];

  return (
    <Card
      accessibilityLabel={spokenParts.join(t('common:format.listSeparator'))}
      isDanger={isOngoingCritical(alert)}
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
    >
      <Row gap="md" align="flex-start">
        <IconTile icon={getAlertIcon(alert)} tone={tone} />
        <Column flex={1} gap="xs">
          <Row gap="sm" align="baseline">
            <Text variant="label" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {time}
            </Text>
          </Row>
          <Text>
            <Text weight="medium" color={tone}>
              {severity}
            </Text>
            {` · ${cause}`}
          </Text>
          <DottedText parts={[siteName, roomName]} />
          <AlertTags tags={tags} />
        </Column>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ name: { flex: 1 } });
