import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '~/common/constants/colors';
import { DISABLED_OPACITY, MIN_TOUCH_TARGET, type ICON_SIZE } from '~/common/constants/sizes';

import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: keyof typeof ICON_SIZE;
  isDirectional?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  color = 'text',
  size = 'lg',
  isDisabled = false,
  ...iconProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon color={color} size={size} {...iconProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
});
