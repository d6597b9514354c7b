import type { ReactElement } from 'react';

import type { ColorName } from '~/common/constants/colors';

import { Column } from './Column';
import { Text } from './Text';

interface StatProps {
  label: string;
  value: string;
  color?: ColorName;
}

/** A caption above a value. */
export function Stat({ label, value, color }: StatProps): ReactElement {
  return (
    <Column gap="xxs" accessible accessibilityLabel={`${label}: ${value}`}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="label" color={color}>
        {value}
      </Text>
    </Column>
  );
}
