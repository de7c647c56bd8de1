import { Linking, Platform } from 'react-native';

import { linkingService } from '../linkingService.js';

beforeEach(() => {
  jest.clearAllMocks();
  Linking.openURL.mockResolvedValue(true);
});
afterEach(() => jest.restoreAllMocks());

describe('openDialer', () => {
  it('opens the tel URL although canOpenURL is false, as on Android 11', async () => {
    Linking.canOpenURL.mockResolvedValue(false);

    const isOpened = await linkingService.openDialer('025550101');

    expect(isOpened).toBe(true);
    expect(Linking.openURL).toHaveBeenCalledWith('tel:025550101');
  });

  it.each([
    ['is false', async () => false],
    ['rejects', () => Promise.reject(new Error('Add tel to LSApplicationQueriesSchemes'))],
  ])('resolves to false when opening fails and canOpenURL %s', async (_description, canOpenUrl) => {
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
    Linking.canOpenURL.mockImplementation(canOpenUrl);

    expect(await linkingService.openDialer('025550101')).toBe(false);
  });

  it('resolves to true when the user cancels the iOS call prompt', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
    Linking.canOpenURL.mockResolvedValue(true);

    expect(await linkingService.openDialer('025550101')).toBe(true);
  });
});

describe('openWebPage', () => {
  it('opens the URL', async () => {
    const isOpened = await linkingService.openWebPage('https://hanbit.example');

    expect(isOpened).toBe(true);
    expect(Linking.openURL).toHaveBeenCalledWith('https://hanbit.example');
  });

  it('resolves to false without a browser', async () => {
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

    expect(await linkingService.openWebPage('https://hanbit.example')).toBe(false);
  });
});

it("opens the app's page in the system settings", async () => {
  await linkingService.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it.each([
  ['android', 'sendIntent', ['android.settings.LOCATION_SOURCE_SETTINGS', undefined]],
  ['ios', 'openSettings', []],
])(
  'on %s, opens the location settings with %s',
  async (platform, methodName, expectedArguments) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await linkingService.openLocationSettings();

    expect(Linking[methodName]).toHaveBeenCalledWith(...expectedArguments);
  },
);
