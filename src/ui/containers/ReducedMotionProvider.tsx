import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ReducedMotionContext } from '~/ui/hooks/useReducedMotion';

/** The setting is read asynchronously, so it is read at launch, before any animation mounts. */
export function ReducedMotionProvider({ children }: { children: ReactNode }): ReactElement {
  const [isReduced, setIsReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(isEnabled => {
      if (isEnabled) setIsReduced(true);
    });
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);

  return <ReducedMotionContext value={isReduced}>{children}</ReducedMotionContext>;
}
