import { buildInstitution } from '@baeumgil/core/test';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  FAR_SCHOOL,
  getMap,
  listMarkerLabels,
  moveMap,
  NEAR_SCHOOL,
  renderNearbySchools,
} from '../../test/nearbyFixtures.js';
import { renderApp } from '../../test/renderApp.jsx';
import { pressControl, queryControl } from '../../test/userActions.js';

test('"Search this area" is absent before a pan', async () => {
  await renderNearbySchools([NEAR_SCHOOL]);

  expect(queryControl('Search this area')).toBeNull();
});

test('"Search this area" loads the pins around the map center', async () => {
  await renderNearbySchools([FAR_SCHOOL, NEAR_SCHOOL]);
  moveMap({ south: 37.58, north: 37.64 });

  await pressControl('Search this area');

  expect(listMarkerLabels()).toEqual(['가람학교']);
});

test('a radius chosen after a pan applies around the map center', async () => {
  await renderNearbySchools([FAR_SCHOOL, NEAR_SCHOOL]);
  moveMap({ south: 37.58, north: 37.64 });

  await pressControl('1 km radius', 'radio');

  expect(listMarkerLabels()).toEqual(['가람학교']);
});

test('a district chosen in Search is where the map starts', async () => {
  await renderApp({
    institutions: [buildInstitution({ region: '26', district: '동래구', lat: 35.2, lon: 129.1 })],
  });
  await pressControl('Special Schools');
  await pressControl('Filters: All regions');
  await pressControl('Busan', 'radio');
  await pressControl('동래구', 'radio');
  await pressControl('Close');

  await pressControl('Map');

  expect(getMap().props.camera.center).toEqual({ lat: 35.2, lon: 129.1 });
});

test('the locate button returns to the pins around the user', async () => {
  await renderNearbySchools([FAR_SCHOOL, NEAR_SCHOOL]);
  moveMap({ south: 37.58, north: 37.64 });
  await pressControl('Search this area');

  await pressControl('Go to my location');

  expect(listMarkerLabels()).toEqual(['한빛학교']);
});

test('a layout change after a pan does not move the camera', async () => {
  await renderNearbySchools([NEAR_SCHOOL]);
  moveMap({ south: 37.58, north: 37.64 });
  const { camera } = getMap().props;

  fireEvent(screen.getByTestId('uncovered-map'), 'layout', {
    nativeEvent: { layout: { y: 200, width: 390, height: 300 } },
  });

  expect(getMap().props.camera).toBe(camera);
});

test('a selected pin moves to the map center', async () => {
  await renderNearbySchools([NEAR_SCHOOL]);

  await pressControl('한빛학교');

  expect(getMap().props.camera.center).toEqual({ lat: 37.571, lon: 126.978 });
});
