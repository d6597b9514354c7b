import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, type ColorName } from '~/common/constants/colors';
import {
  CONTROL_HEIGHT,
  DISABLED_OPACITY,
  MIN_TOUCH_TARGET,
  RADIUS,
  SPACING,
} from '~/common/constants/sizes';

import { Column } from './Column';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', border: 'accent', content: 'onAccent' },
  secondary: { background: 'transparent', border: 'accent', content: 'accent' },
  danger: { background: 'dangerFilled', border: 'dangerFilled', content: 'text' },
  dangerOutline: { background: 'transparent', border: 'borderDanger', content: 'danger' },
  text: { background: 'transparent', border: 'transparent', content: 'accent' },
} as const satisfies Record<string, Record<'background' | 'border' | 'content', ColorName>>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { background, border, content } = VARIANTS[variant];
  const isTextOnly = variant === 'text';

  return (
    <Column style={style}>
      <Touchable
        onPress={onPress}
        disabled={isDisabled || isLoading}
        aria-busy={isLoading}
        accessibilityLabel={accessibilityLabel}
        style={[
          styles.button,
          isTextOnly && styles.textOnly,
          isDisabled && styles.disabled,
          { backgroundColor: COLORS[background], borderColor: COLORS[border] },
        ]}
      >
        {isLoading && <ActivityIndicator color={COLORS[content]} />}
        {!isLoading && icon && <Icon icon={icon} color={content} />}
        <Text
          variant={isTextOnly ? 'body' : 'label'}
          weight={isTextOnly ? 'medium' : 'bold'}
          color={content}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </Touchable>
    </Column>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  textOnly: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, paddingHorizontal: 0 },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
