function createLiveRegion() {
  const host = document.createElement('div');
  host.className = 'live-region';
  document.body.append(host);
  const liveRegion = document.createElement('div');
  liveRegion.setAttribute('aria-live', 'polite');
  // A closed shadow root keeps announcements from duplicating visible text in Playwright locators.
  host.attachShadow({ mode: 'closed' }).append(liveRegion);
  return liveRegion;
}

/** Avoids react-native-web's AccessibilityInfo, which always reports a screen reader. */
export function createBrowserAccessibilityService() {
  const reducedMotionQuery = window.matchMedia('(prefers-reduced-motion: reduce)');
  const liveRegion = createLiveRegion();

  return {
    getPreferences: async () => ({
      isScreenReaderEnabled: false,
      isReduceMotionEnabled: reducedMotionQuery.matches,
    }),

    onChange(callback) {
      const listener = () => callback();
      reducedMotionQuery.addEventListener('change', listener);
      return () => reducedMotionQuery.removeEventListener('change', listener);
    },

    announce(text) {
      liveRegion.textContent = text;
    },

    moveFocus(hostElement) {
      if (!hostElement) return;
      // An element that is not a control accepts focus only with a tabindex attribute.
      hostElement.setAttribute('tabindex', hostElement.tabIndex);
      hostElement.focus({ preventScroll: true });
    },
  };
}
