import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { COLORS } from '~/common/constants/colors';
import { RADIUS, SPACING } from '~/common/constants/sizes';
import { useLoopingProgress } from '~/ui/hooks/useLoopingProgress';

const PULSE_DURATION_MS = 1400;

/** Blocks at least this tall stand for cards and get placeholder text lines. */
const MIN_CARD_HEIGHT = 72;

interface SkeletonProps {
  /** The height of each placeholder block, from top to bottom. */
  heights: readonly number[];
}

export function Skeleton({ heights }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const progress = useLoopingProgress(PULSE_DURATION_MS);
  const opacity = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.5, 1] });

  return (
    <Animated.View
      accessible
      role="progressbar"
      accessibilityLabel={t('loading')}
      style={[styles.blocks, { opacity }]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]}>
          {height >= MIN_CARD_HEIGHT && (
            <>
              <View style={[styles.line, styles.shortLine]} />
              <View style={styles.line} />
            </>
          )}
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: SPACING.md },
  block: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: COLORS.surface,
  },
  line: { width: '70%', height: 12, borderRadius: RADIUS.pill, backgroundColor: COLORS.border },
  shortLine: { width: '40%' },
});
