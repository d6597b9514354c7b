import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface InlineErrorProps {
  message: string;
  icon?: IconComponent;
}

export function InlineError({ message, icon = CircleAlert }: InlineErrorProps): ReactElement {
  // iOS has no live regions.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <Row gap="sm" accessible role="alert">
      <Icon icon={icon} size="sm" color="danger" />
      <Text variant="control" weight="regular" color="danger" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ message: { flex: 1 } });
