import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Row';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: ReactNode;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <Row wrap justify="space-between" style={styles.header}>
      <Text variant="label" role="heading" style={styles.title}>
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 32, alignContent: 'center' },
  title: { flexShrink: 1 },
});
