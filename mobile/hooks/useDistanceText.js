import { calculateDistanceMeters, formatDistance, hasCoordinates } from '@baeumgil/core';

import { useAppStore } from '../context/StoresContext.js';

/** Returns the formatted distance from the user to `institution`, or null when it is unknown. */
export function useDistanceText(institution) {
  return useAppStore('location', ({ position }) =>
    position && hasCoordinates(institution)
      ? formatDistance(calculateDistanceMeters(position, institution))
      : null,
  );
}
