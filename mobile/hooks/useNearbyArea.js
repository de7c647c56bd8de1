import { getRegion, SEOUL_REGION_CODE } from '@baeumgil/core';
import { useEffect, useMemo, useState } from 'react';

import { useAppStore } from '../context/StoresContext.js';
import { findDistrictPoint } from '../helpers/findDistrictPoint.js';
import { useSearchIndex } from './useSearchIndex.js';

/**
 * Holds the searched circle, `area`. Until `selectCenter` moves it, its center is the district in
 * `filters`, else the user's position, else the capital of the filtered region or the home region.
 */
export function useNearbyArea(filters) {
  const { institutions } = useSearchIndex();
  const { homeRegion, radiusKm, updateSettings } = useAppStore('settings');
  const { position, requestLocationForNearby, refreshPosition } = useAppStore('location');
  // Wrapped in an object so that repeating a choice gives a new `area`, which moves the camera.
  const [centerChoice, setCenterChoice] = useState(() => ({
    point: filters.district && findDistrictPoint(institutions, filters),
    isFilteredDistrict: filters.district !== null,
  }));
  const capital = getRegion(filters.region ?? homeRegion ?? SEOUL_REGION_CODE).capital;
  const { lat, lon } = centerChoice.point ?? position ?? capital;

  useEffect(() => {
    requestLocationForNearby();
  }, [requestLocationForNearby]);

  const area = useMemo(
    () => ({
      center: centerChoice.point ?? { lat, lon },
      radiusKm,
      isFilteredDistrict: centerChoice.isFilteredDistrict,
    }),
    [centerChoice, lat, lon, radiusKm],
  );

  return {
    area,
    position,
    selectCenter: (point) => setCenterChoice({ point }),
    selectRadius: (selectedRadiusKm) => updateSettings({ radiusKm: selectedRadiusKm }),
    centerOnUser() {
      setCenterChoice({ point: null });
      refreshPosition();
    },
  };
}
