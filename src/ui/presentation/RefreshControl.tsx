import type { ReactElement } from 'react';
import { RefreshControl as NativeRefreshControl, type RefreshControlProps } from 'react-native';

import { COLORS } from '~/common/constants/colors';

/** Pull to refresh in the app's colours. On Android the scroll view injects further props. */
export function RefreshControl(props: RefreshControlProps): ReactElement {
  return (
    <NativeRefreshControl
      tintColor={COLORS.accent}
      colors={[COLORS.accent]}
      progressBackgroundColor={COLORS.surfaceRaised}
      {...props}
    />
  );
}
