import { memo, type ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import type { ColorName } from '~/common/constants/colors';

import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface TagProps extends Pick<ViewProps, 'accessible' | 'role' | 'style'> {
  label: string;
  icon: IconComponent;
  color?: ColorName;
}

/** A quiet icon and caption, with no fill. */
export const Tag = memo(function Tag({
  label,
  icon,
  color = 'textSecondary',
  style,
  ...viewProps
}: TagProps): ReactElement {
  return (
    <Row gap="xs" style={[styles.shrink, style]} {...viewProps}>
      <Icon icon={icon} size="xs" color={color} />
      <Text variant="caption" color={color} style={styles.shrink}>
        {label}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
