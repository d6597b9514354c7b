import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING, type SpacingName } from '~/common/constants/sizes';

import { createStyleVariants } from './createStyleVariants';

const GAP_STYLES = createStyleVariants(SPACING, gap => ({ gap }));

const ALIGN_STYLES = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
  baseline: { alignItems: 'baseline' },
});

const JUSTIFY_STYLES = StyleSheet.create({
  'flex-start': { justifyContent: 'flex-start' },
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});

export interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  align?: keyof typeof ALIGN_STYLES;
  justify?: keyof typeof JUSTIFY_STYLES;
  flex?: number;
}

export function Column({ gap, align, justify, flex, style, ...props }: ColumnProps): ReactElement {
  return (
    <View
      style={[
        gap && GAP_STYLES[gap],
        align && ALIGN_STYLES[align],
        justify && JUSTIFY_STYLES[justify],
        flex !== undefined && { flex },
        style,
      ]}
      {...props}
    />
  );
}
