import { filterInstitutions, isUnconfirmedMatch, listInstitutions } from '@baeumgil/core';
import { useMemo } from 'react';

import { findNearbyResults } from '../helpers/nearbyResults.js';
import { useSearchIndex } from './useSearchIndex.js';

/** Returns the results in `area`. The circle replaces the region and district of `filters`. */
export function useNearbyInstitutions({ kind, filters, area }) {
  const searchIndex = useSearchIndex();
  return useMemo(() => {
    const nearbyFilters = { ...filters, region: null, district: null };
    const candidates = filterInstitutions(listInstitutions(searchIndex, kind), nearbyFilters);
    const results = findNearbyResults({
      candidates,
      allInstitutions: searchIndex.institutions,
      ...area,
    });
    const hasUnconfirmedMatch = results.located.some((institution) =>
      isUnconfirmedMatch(institution, filters),
    );
    return { ...results, hasUnconfirmedMatch };
  }, [searchIndex, kind, filters, area]);
}
