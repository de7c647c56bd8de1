import * as Haptics from 'expo-haptics';
import noop from 'lodash/noop.js';
import { Platform } from 'react-native';

export const hapticsService = {
  /** Never rejects: the feedback is optional, and some devices have no haptic engine. */
  playLightImpact() {
    // On Android `impactAsync` drives the vibrator directly and needs the VIBRATE permission.
    const feedback =
      Platform.OS === 'android'
        ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
        : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    return feedback.catch(noop);
  },
};
