import { getInstitution, INSTITUTION_KINDS } from '@baeumgil/core';
import { useMemo } from 'react';

import { useAppStore } from '../context/StoresContext.js';
import { useSearchIndex } from './useSearchIndex.js';

/**
 * Returns the favorites as `sections` by kind, each item `{favorite, institution}`, and the
 * `institutions` among them that the dataset lists, in the same order.
 */
export function useFavoriteSections() {
  const favorites = useAppStore('favorites', (store) => store.favorites);
  const searchIndex = useSearchIndex();

  return useMemo(() => {
    const items = favorites.map((favorite) => ({
      key: favorite.institutionId,
      favorite,
      institution: getInstitution(searchIndex, favorite.institutionId),
    }));
    const sections = INSTITUTION_KINDS.map((kind) => ({
      key: kind,
      data: items.filter(({ favorite }) => favorite.kind === kind),
    })).filter(({ data }) => data.length > 0);
    const institutions = sections.flatMap(({ data }) =>
      data.flatMap((item) => item.institution ?? []),
    );
    return { sections, institutions };
  }, [favorites, searchIndex]);
}
