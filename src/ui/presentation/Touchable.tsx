import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { PRESSED_OPACITY } from '~/common/constants/sizes';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role and press feedback. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]}
      {...props}
    />
  );
}
