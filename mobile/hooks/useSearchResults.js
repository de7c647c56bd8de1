import {
  buildResultSections,
  findMatchGroups,
  groupHostedMatches,
  prepareSearchIndex,
} from '@baeumgil/core';
import { useEffect, useMemo } from 'react';

import { TRANSITION_DURATION_MS } from '../constants/layout.js';
import { useAppStore } from '../context/StoresContext.js';
import { useHostedSearch } from './useHostedSearch.js';
import { useSearchIndex } from './useSearchIndex.js';

/** Returns local results at once; a complete hosted reply replaces their matches. */
export function useSearchResults({ kind, query, filters }) {
  const searchIndex = useSearchIndex();
  const origin = useAppStore('location', (location) => location.position);
  const { institutions: hostedMatches, isOffline } = useHostedSearch(kind, query);

  // Builds the search keys after the view has slid in and before the first query needs them.
  useEffect(() => {
    const timer = setTimeout(() => prepareSearchIndex(searchIndex, kind), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [searchIndex, kind]);

  const matchGroups = useMemo(
    () =>
      hostedMatches
        ? groupHostedMatches(hostedMatches, { kind, query })
        : findMatchGroups(searchIndex, { kind, query }),
    [hostedMatches, searchIndex, kind, query],
  );
  const results = useMemo(
    () => buildResultSections(matchGroups, { filters, origin }),
    [matchGroups, filters, origin],
  );

  return {
    ...results,
    hasUnfilteredMatch: matchGroups.length > 0,
    isSortedByDistance: origin !== null,
    isOffline,
  };
}
