import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '~/common/constants/sizes';

import { Chip } from './Chip';
import { Row } from './Row';

export interface SingleChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Wraps instead of scrolling, because a horizontal list mirrors only at the next launch. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <Row wrap role="radiogroup" accessibilityLabel={label} style={styles.group}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ group: { columnGap: SPACING.xs + SPACING.xxs } });
