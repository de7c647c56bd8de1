import { INSTITUTION_KINDS } from '@baeumgil/core';
import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { z } from 'zod';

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
      const favorites = uniqBy([...removedFavorites, ...get().favorites], 'institutionId');
      set({ favorites: orderBy(favorites, 'addedAt', 'desc') });
    },

    setFavoriteNote(id, note) {
      set({
        favorites: get().favorites.map((favorite) =>
          favorite.institutionId === id ? { ...favorite, note } : favorite,
        ),
      });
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
