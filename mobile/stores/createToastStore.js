import { createStore } from 'zustand/vanilla';

/**
 * Holds the one visible toast, `{messageKey, removedFavorites}`. A toast with `removedFavorites`
 * offers Undo.
 */
export function createToastStore() {
  return createStore((set) => ({
    toast: null,
    showToast(messageKey) {
      set({ toast: { messageKey, removedFavorites: [] } });
    },
    /** Adds `favorite` to the visible Undo toast, so that one Undo restores a run of removals. */
    showUndoToast(favorite) {
      set(({ toast }) => ({
        toast: {
          messageKey: 'favorites.removed',
          removedFavorites: [...(toast?.removedFavorites ?? []), favorite],
        },
      }));
    },
    dismissToast() {
      set({ toast: null });
    },
  }));
}
