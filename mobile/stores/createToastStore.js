import { createStore } from 'zustand/vanilla';

/** Holds two independent toasts, so that a message never replaces a pending Undo. */
export function createToastStore() {
  return createStore((set, get) => ({
    message: null,
    removedFavorites: [],
    showToast: (messageKey) => set({ message: { key: messageKey } }),
    dismissToast: () => set({ message: null }),
    /** Adds `favorite` to the Undo toast, so that one Undo restores a run of removals. */
    showUndoToast: (favorite) => set({ removedFavorites: [...get().removedFavorites, favorite] }),
    dismissUndoToast: () => set({ removedFavorites: [] }),
  }));
}
