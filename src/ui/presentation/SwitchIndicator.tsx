import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { COLORS } from '~/common/constants/colors';
import { DISABLED_OPACITY, RADIUS, SPACING } from '~/common/constants/sizes';
import { useDirection } from '~/ui/hooks/useDirection';
import { useReducedMotion } from '~/ui/hooks/useReducedMotion';

const THUMB_SIZE = 24;
const SLIDE_DISTANCE = 18;
const SLIDE_DURATION_MS = 150;

interface SwitchIndicatorProps {
  isOn: boolean;
  isDisabled: boolean;
}

/** The track and thumb of a `SwitchRow`. The native switch mirrors only at the next launch. */
export function SwitchIndicator({ isOn, isDisabled }: SwitchIndicatorProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const onOffset = useDirection() === 'rtl' ? -SLIDE_DISTANCE : SLIDE_DISTANCE;
  const offset = isOn ? onOffset : 0;
  const [translateX] = useState(() => new Animated.Value(offset));

  useEffect(() => {
    const duration = isMotionReduced ? 0 : SLIDE_DURATION_MS;
    const slide = Animated.timing(translateX, { toValue: offset, duration, useNativeDriver: true });
    slide.start();
    return () => slide.stop();
  }, [isMotionReduced, offset, translateX]);

  return (
    <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + SLIDE_DISTANCE + 2 * SPACING.xxs,
    padding: SPACING.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.borderStrong,
  },
  trackOn: { backgroundColor: COLORS.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.text,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
