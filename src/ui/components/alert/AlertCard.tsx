import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatTime } from '~/common/format/dates';
import { joinWithDots } from '~/common/format/text';
import type { Alert } from '~/features/Alert/Alert';
import { formatAlertCause } from '~/features/Alert/describeAlert';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { Card } from '~/ui/presentation/Card';
import { Column } from '~/ui/presentation/Column';
import { IconTile } from '~/ui/presentation/IconTile';
import { Row } from '~/ui/presentation/Row';
import { Tag } from '~/ui/presentation/Tag';
import { Text } from '~/ui/presentation/Text';

import { getAlertIcon, SEVERITY_TONES } from './alertAppearance';
import { useAlertTags } from './useAlertTags';

export const AlertCard = memo(function AlertCard({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation(['alert', 'common']);
  const language = useLanguage();
  const navigation = useNavigation();
  const tags = useAlertTags(alert);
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
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {joinWithDots([siteName, roomName])}
          </Text>
          {tags.length > 0 && (
            <Row wrap gap="sm">
              {tags.map(tag => (
                <Tag key={tag.label} {...tag} />
              ))}
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ name: { flex: 1 } });
