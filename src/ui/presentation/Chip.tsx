import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS } from '~/common/constants/colors';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '~/common/constants/sizes';

import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-selected' | 'accessibilityLabel'
> {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
}

/** The touch target is taller than the visible pill, so rows of chips need no vertical gap. */
export function Chip({
  label,
  isSelected = false,
  icon,
  trailingIcon,
  ...touchableProps
}: ChipProps): ReactElement {
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable style={styles.target} {...touchableProps}>
      <Row gap="xs" justify="center" style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size="sm" color={color} />}
        <Text variant="control" color={color} numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size="sm" color={color} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  pill: {
    minHeight: 34,
    minWidth: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.sm + SPACING.xxs,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
  },
  selected: { borderColor: COLORS.accent, backgroundColor: COLORS.accent },
  label: { flexShrink: 1 },
});
