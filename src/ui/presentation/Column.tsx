import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING, type SpacingName } from '~/common/constants/sizes';

export interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap, align, justify, flex, style, ...props }: ColumnProps): ReactElement {
  return (
    <View
      style={[
        { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify, flex },
        style,
      ]}
      {...props}
    />
  );
}
