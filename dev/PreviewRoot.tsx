import { useEffect, useReducer, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useDirection } from '~/ui/hooks/useDirection';

/** react-native-web resolves start and end styles from a `dir` prop, which React Native lacks. */
export function PreviewRoot({ children }: { children: ReactNode }): ReactElement {
  const [launchCount, relaunch] = useReducer((count: number) => count + 1, 0);
  // The screenshot capture restarts the app with this event, which is much faster than a reload.
  useEffect(() => {
    window.addEventListener('preview:relaunch', relaunch);
    return () => window.removeEventListener('preview:relaunch', relaunch);
  }, []);

  const viewProps = { dir: useDirection(), style: { flex: 1 } };
  return (
    <View key={launchCount} {...viewProps}>
      {children}
    </View>
  );
}
