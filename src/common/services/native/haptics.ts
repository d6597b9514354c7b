import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { HapticFeedback, Haptics } from '../Haptics';

const FEEDBACK_TYPES: Record<HapticFeedback, NotificationFeedbackType> = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export const haptics: Haptics = {
  playFeedback: feedback => {
    notificationAsync(FEEDBACK_TYPES[feedback]).catch(error =>
      console.warn(`Haptic feedback "${feedback}" failed`, error)
    );
  },
};
