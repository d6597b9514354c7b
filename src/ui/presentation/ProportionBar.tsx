import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, type ColorName } from '~/common/constants/colors';
import { RADIUS, SPACING } from '~/common/constants/sizes';

interface ProportionBarProps {
  segments: readonly { color: ColorName; weight: number }[];
}

/** Decorative: the adjacent text gives the numbers. */
export function ProportionBar({ segments }: ProportionBarProps): ReactElement {
  return (
    <View aria-hidden style={styles.bar}>
      {segments
        .filter(({ weight }) => weight > 0)
        .map(({ color, weight }) => (
          <View
            key={color}
            style={[styles.segment, { flexGrow: weight, backgroundColor: COLORS[color] }]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.xxs },
  // The minimum width keeps one sensor among thousands visible.
  segment: { height: 6, minWidth: 6, borderRadius: RADIUS.pill },
});
