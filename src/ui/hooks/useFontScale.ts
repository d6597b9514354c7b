import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

function subscribeToDimensions(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

function getFontScale(): number {
  return Dimensions.get('window').fontScale;
}

/** The system text scale. Unlike `useWindowDimensions`, a resize causes no render. */
export function useFontScale(): number {
  return useSyncExternalStore(subscribeToDimensions, getFontScale);
}
