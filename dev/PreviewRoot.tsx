import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useDirection } from '~/ui/hooks/useDirection';

/** react-native-web resolves start and end styles from a `dir` prop, which React Native lacks. */
export function PreviewRoot({ children }: { children: ReactNode }): ReactElement {
  const viewProps = { dir: useDirection(), style: { flex: 1 } };
  return <View {...viewProps}>{children}</View>;
}
