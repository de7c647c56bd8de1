import { AccessibilityInfo } from 'react-native';

const PREFERENCE_EVENTS = ['screenReaderChanged', 'reduceMotionChanged'];

export const accessibilityService = {
  async getPreferences() {
    const [isScreenReaderEnabled, isReduceMotionEnabled] = await Promise.all([
      AccessibilityInfo.isScreenReaderEnabled(),
      AccessibilityInfo.isReduceMotionEnabled(),
    ]);
    return { isScreenReaderEnabled, isReduceMotionEnabled };
  },

  /** Calls `callback()` when a preference changes. Returns the function that unsubscribes. */
  onChange(callback) {
    const subscriptions = PREFERENCE_EVENTS.map((eventName) =>
      AccessibilityInfo.addEventListener(eventName, () => callback()),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  announce(text) {
    // Without `queue`, the text interrupts the label that VoiceOver is reading.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  },

  /** `hostElement` is a `ref.current`, which is null once its component has unmounted. */
  moveFocus(hostElement) {
    if (hostElement) AccessibilityInfo.sendAccessibilityEvent(hostElement, 'focus');
  },
};
