import { buildClass, buildInstitution } from '@baeumgil/core/test';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  FAR_SCHOOL,
  getMap,
  listMarkerLabels,
  moveMap,
  NEAR_SCHOOL,
  renderNearbySchools,
} from '../../test/nearbyFixtures.js';
import { relaunchApp, renderApp } from '../../test/renderApp.jsx';
import {
  getControl,
  listResultNames,
  openNearby,
  pressControl,
  queryControl,
} from '../../test/userActions.js';

test('a larger radius adds its pins, nearest first', async () => {
  await renderNearbySchools([FAR_SCHOOL, NEAR_SCHOOL]);

  await pressControl('5 km radius', 'radio');

  expect(listMarkerLabels()).toEqual(['한빛학교', '가람학교']);
});

test('the radius is remembered after a relaunch', async () => {
  const services = await renderNearbySchools([NEAR_SCHOOL]);
  await pressControl('10 km radius', 'radio');

  await relaunchApp(services);
  await openNearby('Special Schools');

  expect(getControl('10 km radius', 'radio')).toBeChecked();
});

test('the sheet calls the institution of the pin', async () => {
  const { linkingService } = await renderNearbySchools([NEAR_SCHOOL]);
  await pressControl('한빛학교');

  await pressControl('Call 한빛학교');

  expect(linkingService.openDialer).toHaveBeenCalledWith('025550101');
});

test('a radius change closes the sheet of a pin', async () => {
  await renderNearbySchools([NEAR_SCHOOL]);
  await pressControl('한빛학교');

  await pressControl('5 km radius', 'radio');

  expect(queryControl('Details')).toBeNull();
});

test('institutions at one point open a chooser that leads to each', async () => {
  await renderNearbySchools([NEAR_SCHOOL, { ...NEAR_SCHOOL, id: 's-3', name: '해솔학교' }]);

  await pressControl('한빛학교, 해솔학교');
  await pressControl('해솔학교');
  await pressControl('Details');

  expect(screen.getByRole('heading', { name: '해솔학교' })).toBeVisible();
});

describe('filters chosen in Search', () => {
  beforeEach(async () => {
    await renderApp({
      institutions: [
        buildClass({ id: 'c-1', name: '가온초등학교', lat: 37.571 }),
        buildClass({ id: 'c-2', name: '나래중학교', category: 'middle', lat: 37.572 }),
        buildClass({ id: 'c-3', name: '다솜초등학교', disabilityAreas: ['visual'], lat: 37.573 }),
      ],
    });
    await pressControl('Special Classes');
    await pressControl('Hearing', 'checkbox');
    await pressControl('Filters: All regions');
    await pressControl('Elementary', 'checkbox');
    await pressControl('Close');
    await pressControl('Map');
  });

  test('apply to the pins', () => {
    expect(listMarkerLabels()).toEqual(['가온초등학교']);
  });

  test('are shown on the map', () => {
    expect(screen.getByText('Filters: Hearing, Elementary')).toBeVisible();
  });
});

describe('over 200 results', () => {
  beforeEach(() =>
    renderNearbySchools(
      Array.from({ length: 203 }, (_, index) =>
        buildInstitution({
          id: `s-${index}`,
          name: `학교${index}`,
          lat: 37.5665 + index / 10_000,
          lon: 126.978,
        }),
      ),
    ),
  );

  test('pin the nearest 200', () => {
    expect(listMarkerLabels().slice(198)).toEqual(['학교198', '학교199']);
  });

  test('ask the user to zoom in', () => {
    expect(screen.getByText('Showing the nearest 200. Zoom in to see the rest.')).toBeVisible();
  });

  test('reveal the rest after zooming in', () => {
    moveMap({ south: 37.58645, north: 37.59 });

    expect(listMarkerLabels()).toEqual(['학교200', '학교201', '학교202']);
  });
});

test('an empty radius shows the nearest three, across region borders', async () => {
  await renderNearbySchools([
    buildInstitution({ id: 's-3', name: '강원학교', region: '51', lat: 37.88, lon: 127.73 }),
    buildInstitution({ id: 's-4', name: '경기학교', region: '41', lat: 37.29, lon: 127.05 }),
    buildInstitution({ id: 's-5', name: '부산학교', region: '26', lat: 35.18, lon: 129.07 }),
    FAR_SCHOOL,
  ]);

  expect(screen.getByText('No special school within 3 km')).toBeVisible();
  expect(listMarkerLabels()).toEqual(['가람학교', '경기학교', '강원학교']);
});

test('only institutions of the area are listed as having no coordinates', async () => {
  await renderNearbySchools([
    NEAR_SCHOOL,
    buildInstitution({ id: 's-3', name: '빈터학교', lat: null, lon: null }),
    buildInstitution({ id: 's-4', name: '노원학교', district: '노원구', lat: null, lon: null }),
  ]);

  await pressControl('1 more not shown on the map');

  expect(getControl('빈터학교')).toBeVisible();
});

test('a radius is not called empty while an institution of the area has no coordinates', async () => {
  await renderNearbySchools([FAR_SCHOOL, buildInstitution({ lat: null, lon: null })]);

  expect(screen.getByText('No pins within 3 km')).toBeVisible();
});

test('the list view shows the results of the map', async () => {
  await renderNearbySchools([FAR_SCHOOL, NEAR_SCHOOL]);

  await pressControl('Show list');

  expect(listResultNames()).toEqual(['한빛학교']);
});

test('a map that fails to load falls back to the list', async () => {
  await renderNearbySchools([NEAR_SCHOOL]);

  fireEvent(getMap(), 'loadError');

  expect(listResultNames()).toEqual(['한빛학교']);
});
