import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticEvent, Haptics } from '../types';

/** These effects exist on every supported Android version and need no VIBRATE permission. */
const ANDROID_EFFECTS: Record<HapticEvent, AndroidHaptics> = {
  dragStart: AndroidHaptics.Context_Click,
  drop: AndroidHaptics.Clock_Tick,
  success: AndroidHaptics.Virtual_Key,
  refusal: AndroidHaptics.Long_Press,
};

const IOS_EFFECTS: Record<HapticEvent, () => Promise<void>> = {
  dragStart: () => impactAsync(ImpactFeedbackStyle.Medium),
  drop: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  refusal: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createHaptics(): Haptics {
  return {
    play(event) {
      const playback =
        Platform.OS === 'android'
          ? performAndroidHapticsAsync(ANDROID_EFFECTS[event])
          : IOS_EFFECTS[event]();
      // Feedback is optional, so a failure to play it is not reported.
      void Promise.allSettled([playback]);
    },
  };
}
