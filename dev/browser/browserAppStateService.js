const isActive = () => document.visibilityState === 'visible';

/** A hidden tab stands in for an app in the background. */
export const browserAppStateService = {
  isActive,

  onChange(callback) {
    const listener = () => callback(isActive());
    document.addEventListener('visibilitychange', listener);
    return () => document.removeEventListener('visibilitychange', listener);
  },
};
