import { INSTITUTION_KINDS } from '@baeumgil/core';
import findLast from 'lodash/findLast.js';
import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';
import { z } from 'zod';

import { MAX_NOTE_LENGTH } from '../constants/favoriteLimits.js';
import { createPersistedStore } from './createPersistedStore.js';

const favoriteSchema = z.object({
  institutionId: z.string(),
  kind: z.enum(INSTITUTION_KINDS),
  name: z.string(),
  addedAt: z.iso.datetime(),
  note: z.string().default(''),
});

/** `addedAt` is the sort key, so it must increase even when the clock was set back. */
function getNextAddedAt([newestFavorite]) {
  const earliestTimeMs = newestFavorite ? Date.parse(newestFavorite.addedAt) + 1 : 0;
  return new Date(Math.max(Date.now(), earliestTimeMs)).toISOString();
}

/** Merges one institution's favorites, oldest first: the first `addedAt` and the last note. */
function mergeFavorites(favorites) {
  return { ...favorites[0], note: findLast(favorites, 'note')?.note ?? '' };
}

function createActions(set, get) {
  const findFavorite = (id) => get().favorites.find(({ institutionId }) => institutionId === id);

  return {
    addFavorite({ id, kind, name }) {
      if (findFavorite(id)) return;
      const { favorites } = get();
      const addedAt = getNextAddedAt(favorites);
      set({ favorites: [{ institutionId: id, kind, name, addedAt, note: '' }, ...favorites] });
    },

    /** Returns the removed favorite for `restoreFavorites`, or undefined if `id` was not saved. */
    removeFavorite(id) {
      const removedFavorite = findFavorite(id);
      set({ favorites: get().favorites.filter((favorite) => favorite !== removedFavorite) });
      return removedFavorite;
    },

    /** Reinserts removed favorites at their former positions, with their notes. */
    restoreFavorites(removedFavorites) {
      const favoritesById = groupBy([...removedFavorites, ...get().favorites], 'institutionId');
      const favorites = Object.values(favoritesById).map(mergeFavorites);
      set({ favorites: orderBy(favorites, 'addedAt', 'desc') });
    },

    /** Returns false, and keeps the saved note, if `text` exceeds `MAX_NOTE_LENGTH` characters. */
    setFavoriteNote(id, text) {
      const note = text.trim();
      if ([...note].length > MAX_NOTE_LENGTH) return false;
      set({
        favorites: get().favorites.map((favorite) =>
          favorite.institutionId === id ? { ...favorite, note } : favorite,
        ),
      });
      return true;
    },
  };
}

/** `favorites` is ordered newest first and is unique by `institutionId`. */
export function createFavoritesStore(context) {
  return createPersistedStore(context, {
    key: 'favorites',
    schema: z.object({ favorites: z.array(favoriteSchema).default([]) }),
    createActions,
  });
}
