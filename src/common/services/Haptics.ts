export type HapticFeedback = 'success' | 'error';

export interface Haptics {
  /** Never throws: feedback is optional, and some devices have no vibration motor. */
  playFeedback(feedback: HapticFeedback): void;
}
