import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { COLORS } from '~/common/constants/colors';
import { RADIUS } from '~/common/constants/sizes';
import { useLoopingProgress } from '~/ui/hooks/useLoopingProgress';

import type { IconComponent } from './Icon';

const PULSE_DURATION_MS = 1400;

interface PulsingIconProps {
  icon: IconComponent;
  /** The diameter of the outer circle. */
  size: number;
}

/** A red icon on a white disc that emits circles. */
export function PulsingIcon({ icon: Glyph, size }: PulsingIconProps): ReactElement {
  const progress = useLoopingProgress(PULSE_DURATION_MS);
  const opacity = progress.interpolate({ inputRange: [0, 1], outputRange: [0.5, 0] });
  const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [0.7, 1.25] });

  return (
    <View aria-hidden style={[styles.circle, styles.halo, { width: size, height: size }]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.circle, { opacity, transform: [{ scale }] }]}
      />
      <View style={[styles.circle, styles.disc]}>
        <Glyph size={size * 0.38} color={COLORS.dangerFilled} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.text,
  },
  halo: { backgroundColor: COLORS.borderStrong },
  disc: { width: '74%', height: '74%' },
});
