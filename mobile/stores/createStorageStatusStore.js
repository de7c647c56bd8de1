import { createStore } from 'zustand/vanilla';

/** Collects the failures of the persisted stores, so that the UI reports them in one component. */
export function createStorageStatusStore() {
  return createStore((set, get) => ({
    writeErrorCount: 0,
    unreadableKeys: [],
    // The unreadable keys whose stored value is still in place and may load at the next launch.
    readOnlyKeys: [],

    reportWriteError() {
      set({ writeErrorCount: get().writeErrorCount + 1 });
    },

    reportUnreadableKey(key) {
      set({ unreadableKeys: [...get().unreadableKeys, key] });
    },

    reportReadOnlyKey(key) {
      get().reportUnreadableKey(key);
      set({ readOnlyKeys: [...get().readOnlyKeys, key] });
    },
  }));
}
