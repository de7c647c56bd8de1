import { useServices } from '../context/ServicesContext.js';
import { useAppStore, useStores } from '../context/StoresContext.js';

/** Returns the saved favorite with `institutionId` (undefined if there is none) and its actions. */
export function useFavorite(institutionId) {
  const { hapticsService } = useServices();
  const stores = useStores();
  const hasInstitutionId = (candidate) => candidate.institutionId === institutionId;
  const favorite = useAppStore('favorites', ({ favorites }) => favorites.find(hasInstitutionId));
  const { addFavorite, removeFavorite, setFavoriteNote } = stores.favorites.getState();

  function removeWithUndo() {
    const removedFavorite = removeFavorite(institutionId);
    if (removedFavorite) stores.toast.getState().showUndoToast(removedFavorite);
  }

  /** Saving again while Undo is still offered keeps the note, as Undo would. */
  function addWithPendingNote(institution) {
    const pendingFavorite = stores.toast.getState().removedFavorites.findLast(hasInstitutionId);
    addFavorite(institution);
    if (pendingFavorite) setFavoriteNote(institutionId, pendingFavorite.note);
  }

  function toggleFavorite(institution) {
    hapticsService.playLightImpact();
    if (!favorite) addWithPendingNote(institution);
    else if (favorite.note) removeWithUndo();
    else removeFavorite(institutionId);
  }

  return {
    favorite,
    toggleFavorite,
    removeWithUndo,
    saveNote: (note) => setFavoriteNote(institutionId, note),
  };
}
