import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TINTS, type Tone } from '~/common/constants/colors';
import { RADIUS } from '~/common/constants/sizes';

import { Icon, type IconComponent } from './Icon';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'accent', isLarge = false }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor: TINTS[tone] }]}>
      <Icon icon={icon} color={tone} size={isLarge ? 'xl' : 'md'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 72, height: 72, borderRadius: RADIUS.xl },
});
