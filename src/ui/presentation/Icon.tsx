import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, type ColorName } from '~/common/constants/colors';
import { ICON_MAX_SCALE, ICON_SIZE } from '~/common/constants/sizes';
import { useDirection } from '~/ui/hooks/useDirection';
import { useFontScale } from '~/ui/hooks/useFontScale';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: keyof typeof ICON_SIZE;
  color?: ColorName;
  /** Mirrors the icon in a right-to-left layout: for chevrons, arrows and the like. */
  isDirectional?: boolean;
}

/** Grows with the text. Decorative: the enclosing control or the adjacent text has the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 'md',
  color = 'textSecondary',
  isDirectional = false,
}: IconProps): ReactElement {
  const direction = useDirection();
  const scale = Math.min(useFontScale(), ICON_MAX_SCALE[size]);
  const glyph = (
    <Glyph
      aria-hidden
      size={Math.round(ICON_SIZE[size] * scale)}
      color={COLORS[color]}
      style={styles.glyph}
    />
  );
  return isDirectional && direction === 'rtl' ? (
    <View style={styles.mirrored}>{glyph}</View>
  ) : (
    glyph
  );
});

const styles = StyleSheet.create({
  glyph: { flexShrink: 0 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
