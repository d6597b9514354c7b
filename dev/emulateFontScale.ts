import { Dimensions } from 'react-native';

/**
 * react-native-web always reports a `fontScale` of 1. The screenshot capture stores another value,
 * which applies from the next resize.
 */
export function emulateFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(localStorage.getItem('preview:fontScale') ?? 1);
  });
}
