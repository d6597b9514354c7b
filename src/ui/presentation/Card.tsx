import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS } from '~/common/constants/colors';
import { RADIUS, SPACING, type SpacingName } from '~/common/constants/sizes';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  isDanger?: boolean;
  /** Removes the vertical padding, for `ListRow` and `SwitchRow` children. */
  isList?: boolean;
  gap?: SpacingName;
  onPress?: () => void;
  /** Makes a screen reader read the card as this one sentence. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ isDanger, isList, gap, onPress, style, ...props }: CardProps): ReactElement {
  const cardStyle = [
    styles.card,
    isDanger && styles.danger,
    isList && styles.list,
    gap && { gap: SPACING[gap] },
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View accessible={props.accessibilityLabel !== undefined} style={cardStyle} {...props} />
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  danger: { borderColor: COLORS.borderDanger, backgroundColor: COLORS.surfaceDanger },
  list: { paddingVertical: 0 },
});
