import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, TINTS, type Tone } from '~/common/constants/colors';
import { RADIUS, SPACING } from '~/common/constants/sizes';

import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconComponent;
  /** The solid red badge, reserved for a sensor in danger and a critical alert. */
  isFilled?: boolean;
}

export const Badge = memo(function Badge({
  label,
  tone,
  icon,
  isFilled = false,
}: BadgeProps): ReactElement {
  const color = isFilled ? 'text' : tone;
  return (
    <Row
      gap="xs"
      style={[styles.badge, { backgroundColor: isFilled ? COLORS.dangerFilled : TINTS[tone] }]}
    >
      {icon && <Icon icon={icon} size="xs" color={color} />}
      <Text variant="caption" weight="bold" color={color} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  badge: {
    minHeight: 24,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    // A pill at the default text size. With large text, round ends would cut into the label.
    borderRadius: RADIUS.md,
  },
  label: { flexShrink: 1 },
});
