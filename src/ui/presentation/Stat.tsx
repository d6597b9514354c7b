import type { ReactElement, ReactNode } from 'react';

import type { ColorName } from '~/common/constants/colors';

import { Column } from './Column';
import { Text } from './Text';

interface StatProps {
  label: string;
  value: string;
  color?: ColorName;
  /** Drawn in place of `value`, which screen readers still read. */
  children?: ReactNode;
}

/** A caption above a value. */
export function Stat({ label, value, color, children }: StatProps): ReactElement {
  return (
    <Column gap="xxs" accessible accessibilityLabel={`${label}: ${value}`}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      {children ?? (
        <Text variant="label" color={color}>
          {value}
        </Text>
      )}
    </Column>
  );
}
