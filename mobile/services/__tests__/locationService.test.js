import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { deferNextCall } from '../../test/deferNextCall.js';
import { locationService } from '../locationService.js';

jest.mock('expo-location');

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 35.1, longitude: 129 },
  });
});
afterEach(() => jest.useRealTimers());

it.each([true, false])('resolves hasServicesEnabled to %p', async (isEnabled) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);

  expect(await locationService.hasServicesEnabled()).toBe(isEnabled);
});

describe.each([
  ['getPermission', 'getForegroundPermissionsAsync'],
  ['requestPermission', 'requestForegroundPermissionsAsync'],
])('%s', (methodName, functionName) => {
  it.each([
    [{ status: 'granted', ios: { accuracy: 'full' } }, 'granted', false],
    [{ status: 'granted', ios: { accuracy: 'reduced' } }, 'granted', true],
    [{ status: 'granted', android: { accuracy: 'fine' } }, 'granted', false],
    [{ status: 'granted', android: { accuracy: 'coarse' } }, 'granted', true],
    [{ status: 'denied', android: { accuracy: 'none' } }, 'denied', false],
  ])('maps %j to status %p and isApproximate %p', async (response, status, isApproximate) => {
    Location[functionName].mockResolvedValue(response);

    expect(await locationService[methodName]()).toEqual({ status, isApproximate });
  });
});

describe('getPosition', () => {
  it('prefers a last known position of at most one minute', async () => {
    const coords = { latitude: 37.5, longitude: 127 };
    Location.getLastKnownPositionAsync.mockResolvedValue({ coords });

    const position = await locationService.getPosition();

    expect(position).toEqual({ lat: 37.5, lon: 127 });
    expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 60_000 });
  });

  it('reads the current position when none is known', async () => {
    expect(await locationService.getPosition()).toEqual({ lat: 35.1, lon: 129 });
  });

  it('requests an accuracy that works offline, without a settings dialog', async () => {
    await locationService.getPosition();

    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: { android: Location.Accuracy.High, ios: Location.Accuracy.Balanced }[Platform.OS],
      mayShowUserSettingsDialog: false,
    });
  });

  it.each(['getLastKnownPositionAsync', 'getCurrentPositionAsync'])(
    'rejects after 10 seconds when %s never settles',
    async (functionName) => {
      const nativeCall = deferNextCall(Location[functionName]);
      const pendingPosition = locationService.getPosition();
      await nativeCall.whenCalled;

      jest.advanceTimersByTime(10_000);

      await expect(pendingPosition).rejects.toThrow('timed out after 10000 ms');
    },
  );
});
