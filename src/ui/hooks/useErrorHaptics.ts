import { useEffect } from 'react';

import { useServices } from './useServices';

/** Plays the error feedback each time `failure` changes to a truthy value. */
export function useErrorHaptics(failure: unknown): void {
  const { haptics } = useServices();
  useEffect(() => {
    if (failure) haptics.playFeedback('error');
  }, [haptics, failure]);
}
