import { createStore } from 'zustand/vanilla';

export function createFakeAccessibilityService() {
  const { getState, setState, subscribe } = createStore(() => ({
    isScreenReaderEnabled: false,
    isReduceMotionEnabled: false,
  }));
  return {
    getPreferences: async () => getState(),
    onChange: (callback) => subscribe(() => callback()),
    announce: jest.fn(),
    moveFocus: jest.fn(),
    setPreferences: (changedPreferences) => setState(changedPreferences),
  };
}
