import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '~/common/constants/colors';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '~/common/constants/sizes';

import type { SingleChoiceProps } from './ChipGroup';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Its labels grow less than other text, so that the segments stay on one line. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <Row wrap align="stretch" role="radiogroup" accessibilityLabel={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="barCaption"
                weight="medium"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.md, backgroundColor: COLORS.surfaceSunken },
  target: { flexGrow: 1, minHeight: MIN_TOUCH_TARGET, minWidth: 64, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
  selected: { backgroundColor: COLORS.surfaceRaised },
});
