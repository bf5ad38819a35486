import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const haptics = {
  playConfirmation() {
    // The write has already committed, so a device without a vibrator must not report a failure.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
  },
};
