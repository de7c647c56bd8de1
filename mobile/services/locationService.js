import * as Location from 'expo-location';
import { Platform } from 'react-native';

/** expo-location has no timeout option, and a position request may never settle. */
const POSITION_TIMEOUT_MS = 10_000;

/** A car covers about 1 km, the smallest Nearby radius, in this time. */
const MAX_POSITION_AGE_MS = 60_000;

function toPermission({ status, ios, android }) {
  return { status, isApproximate: ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' };
}

async function readPosition() {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({
      // Android's balanced priority avoids GPS, so it finds no position without a network.
      accuracy: Platform.OS === 'android' ? Location.Accuracy.High : Location.Accuracy.Balanced,
      // The default would show a system dialog on every return to the foreground.
      mayShowUserSettingsDialog: false,
    }));
  return { lat: coords.latitude, lon: coords.longitude };
}

/** A permission is `{status: 'granted' | 'denied' | 'undetermined', isApproximate}`. */
export const locationService = {
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),

  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),

  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),

  /** Resolves to `{lat, lon}`. Rejects when the position is unavailable or the request times out. */
  getPosition() {
    let timeoutId;
    const timeout = new Promise((_resolve, reject) => {
      timeoutId = setTimeout(
        () => reject(new Error(`The position request timed out after ${POSITION_TIMEOUT_MS} ms.`)),
        POSITION_TIMEOUT_MS,
      );
    });
    return Promise.race([readPosition(), timeout]).finally(() => clearTimeout(timeoutId));
  },
};
