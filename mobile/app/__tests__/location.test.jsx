import { buildInstitution } from '@baeumgil/core/test';
import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp.jsx';
import {
  getControl,
  listResultNames,
  openDetails,
  openNearby,
  openTab,
  pressControl,
  toggleSetting,
} from '../../test/userActions.js';

const SCHOOLS = [
  buildInstitution({ id: 's-1', name: '가람학교', lat: 37.6025, lon: 126.978 }),
  buildInstitution({ id: 's-2', name: '한빛학교', lat: 37.571, lon: 126.978 }),
];

let services;

beforeEach(async () => {
  services = await renderApp({ institutions: SCHOOLS });
});

test('Search and Details do not ask for the permission', async () => {
  await openDetails('Special Schools', '한빛학교');

  expect(services.locationService.requestPermission).not.toHaveBeenCalled();
});

describe('with location on', () => {
  beforeEach(() => toggleSetting('Use my location'));

  test('Search sorts by distance', async () => {
    await pressControl('Special Schools');

    expect(listResultNames()).toEqual(['한빛학교', '가람학교']);
  });

  test('Details shows the distance', async () => {
    await openDetails('Special Schools', '한빛학교');

    expect(screen.getByText('500 m')).toBeVisible();
  });
});

describe('after the user turned location off', () => {
  beforeEach(async () => {
    await toggleSetting('Use my location');
    await toggleSetting('Use my location');
  });

  test('Search shows no distance', async () => {
    await pressControl('Special Schools');

    expect(getControl('한빛학교')).toHaveAccessibleName('한빛학교, 서울 종로구 배움로, Hearing');
  });

  test('Nearby reads no position', async () => {
    services.locationService.getPosition.mockClear();

    await openNearby('Special Schools');

    expect(services.locationService.getPosition).not.toHaveBeenCalled();
  });

  test("the banner's button opens the Settings tab", async () => {
    await openNearby('Special Schools');

    await pressControl('Open location settings');

    expect(getControl('Use my location', 'switch')).toBeVisible();
  });
});

test.each([
  ['Nearby', () => openNearby('Special Schools')],
  ['Settings', () => openTab('Settings').then(() => pressControl('Use my location', 'switch'))],
])('a denial in %s links to the system settings', async (_screenName, requestLocation) => {
  services.locationService.setDeviceState({ promptResult: 'denied' });
  await requestLocation();

  await pressControl('Open phone settings');

  expect(services.linkingService.openSystemSettings).toHaveBeenCalledTimes(1);
});

test.each([
  [{ hasServicesEnabled: false }, "Your phone's location services are off"],
  [{ position: null }, 'Your position could not be found'],
  [{ position: { lat: 48.85, lon: 2.35 } }, 'You are outside Korea, so distances are hidden'],
  [{ isApproximate: true }, 'Your position is approximate, so distances may be off'],
])('Nearby explains the device state %j', async (deviceState, message) => {
  services.locationService.setDeviceState(deviceState);

  await openNearby('Special Schools');

  expect(screen.getByText(message)).toBeVisible();
});
