import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '~/common/constants/sizes';
import { useIsLargeText } from '~/ui/hooks/useIsLargeText';

import { Row } from './Row';

/** Fewer stats would stand at the two edges. */
const MIN_SINGLE_LINE_COUNT = 3;
const MAX_SINGLE_LINE_COUNT = 4;

/** Spreads its `Stat` children over one line, or aligns them in columns otherwise. */
export function StatGrid({ children }: { children: ReactNode }): ReactElement {
  const stats = Children.toArray(children);
  const isLargeText = useIsLargeText();
  const isSingleLine =
    !isLargeText && stats.length >= MIN_SINGLE_LINE_COUNT && stats.length <= MAX_SINGLE_LINE_COUNT;

  if (isSingleLine) {
    return (
      <Row wrap gap="sm" align="flex-start" justify="space-between">
        {stats}
      </Row>
    );
  }
  return (
    <Row wrap align="flex-start" style={styles.grid}>
      {stats.map((stat, index) => (
        <View key={index} style={[styles.cell, isLargeText && styles.wideCell]}>
          {stat}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: SPACING.md },
  cell: { minWidth: '33%', maxWidth: '100%', paddingEnd: SPACING.sm },
  wideCell: { minWidth: '49%' },
});
