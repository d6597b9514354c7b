import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS } from '~/common/constants/colors';
import { CONTROL_HEIGHT, RADIUS } from '~/common/constants/sizes';

import { Column } from './Column';
import { InlineError } from './InlineError';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a form control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" style={style}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      {children}
      {error ? <InlineError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  focused: { borderColor: COLORS.accent },
  invalid: { borderColor: COLORS.danger },
});
