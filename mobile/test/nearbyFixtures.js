import { buildInstitution } from '@baeumgil/core/test';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp.jsx';
import { openNearby } from './userActions.js';

// The fake phone is at 37.5665, 126.978; 0.009 degrees of latitude are 1 km.
export const NEAR_SCHOOL = buildInstitution({
  id: 's-1',
  name: '한빛학교',
  lat: 37.571,
  lon: 126.978,
});
export const FAR_SCHOOL = buildInstitution({
  id: 's-2',
  name: '가람학교',
  disabilityAreas: ['visual'],
  lat: 37.6025,
  lon: 126.978,
});

export const getMap = () => screen.getByTestId('map');
export const listMarkerLabels = () => getMap().props.markers.map(({ label }) => label);

export function moveMap({ south, north }) {
  fireEvent(getMap(), 'viewportChange', {
    center: { lat: (south + north) / 2, lon: 126.978 },
    bounds: { west: 126.9, south, east: 127, north },
    zoom: 12,
    isUserInteraction: true,
  });
}

export async function renderNearbySchools(institutions) {
  const services = await renderApp({ institutions });
  await openNearby('Special Schools');
  return services;
}
