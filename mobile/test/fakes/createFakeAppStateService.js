import { createStore } from 'zustand/vanilla';

/** Starts in the foreground. */
export function createFakeAppStateService() {
  const { getState, setState, subscribe } = createStore(() => true);
  return {
    isActive: getState,
    onChange: (callback) => subscribe((isActive) => callback(isActive)),
    setActive: (isActive) => setState(isActive),
  };
}
