import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '~/common/constants/colors';
import { DISABLED_OPACITY, RADIUS, SPACING } from '~/common/constants/sizes';

import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch. It is drawn here because the native one mirrors only on launch. */
export function SwitchRow({
  value,
  onValueChange,
  isDisabled = false,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn, isDisabled && styles.disabled]}>
          <View style={styles.thumb} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 46,
    padding: SPACING.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.borderStrong,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: COLORS.accent },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: COLORS.text },
  disabled: { opacity: DISABLED_OPACITY },
});
