import { AppState } from 'react-native';

// iOS is 'inactive' under a permission prompt or Control Center, while the app is still on screen.
const isForegroundState = (appState) => appState !== 'background';

export const appStateService = {
  isActive: () => isForegroundState(AppState.currentState),

  /** Calls `callback(isActive)` on each move between foreground and background. */
  onChange(callback) {
    let wasActive = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (appState) => {
      const isActive = isForegroundState(appState);
      if (isActive === wasActive) return;
      wasActive = isActive;
      callback(isActive);
    });
    return () => subscription.remove();
  },
};
