import { calculateDistanceMeters } from '@baeumgil/core';
import { createOverlayData } from '../createOverlayData.js';
import { findNearbyMarker } from '../pins.js';

const SEOUL = { lat: 37.5665, lon: 126.978 };
const MARKER = { ...SEOUL, id: 's-1', kind: 'school', count: 1, label: '가온학교' };

describe('createOverlayData', () => {
  test.each([
    ['a single institution', 1, null, { imageName: 'dark_school_normal_icon', countText: '' }],
    ['several at one point', 3, null, { imageName: 'dark_school_normal_blank', countText: '3' }],
    ['the selection', 1, 's-1', { imageName: 'dark_school_selected_icon', role: 'selected-pin' }],
  ])('chooses the pin for %s', (_description, count, selectedMarkerId, expected) => {
    const markers = [{ ...MARKER, count }];

    const { features } = createOverlayData({ markers, selectedMarkerId, paletteName: 'dark' });

    expect(features).toMatchObject([{ properties: expected }]);
  });

  test('draws a 10 km circle within 5 m of the great-circle radius', () => {
    const radiusCircle = { center: SEOUL, radiusKm: 10 };

    const [circle] = createOverlayData({ markers: [], radiusCircle }).features;

    const errorsMeters = circle.geometry.coordinates[0].map(([lon, lat]) =>
      Math.abs(calculateDistanceMeters(SEOUL, { lat, lon }) - 10_000),
    );
    expect(Math.max(...errorsMeters)).toBeLessThan(5);
  });

  test("adds a point for the user's position", () => {
    const { features } = createOverlayData({ markers: [], userPosition: SEOUL });

    expect(features).toMatchObject([
      { properties: { role: 'position' }, geometry: { coordinates: [126.978, 37.5665] } },
    ]);
  });
});

describe('findNearbyMarker', () => {
  const ZOOM = 12;
  const POINTS_PER_DEGREE = { lon: 5825, lat: 7349 };
  const offsetPoint = (right, up) => ({
    lat: SEOUL.lat + up / POINTS_PER_DEGREE.lat,
    lon: SEOUL.lon + right / POINTS_PER_DEGREE.lon,
  });

  test.each([
    [26, 21, 's-1'],
    [0, 47, 's-1'],
    [0, -26, 's-1'],
    [30, 21, undefined],
    [0, 51, undefined],
  ])('a press %d pt right of and %d pt above a marker finds %s', (right, up, expectedId) => {
    expect(findNearbyMarker([MARKER], offsetPoint(right, up), ZOOM)?.id).toBe(expectedId);
  });

  test('prefers the nearer of two markers', () => {
    const markers = [MARKER, { ...MARKER, ...offsetPoint(10, 0), id: 's-2' }];

    expect(findNearbyMarker(markers, offsetPoint(7, 0), ZOOM).id).toBe('s-2');
  });
});
