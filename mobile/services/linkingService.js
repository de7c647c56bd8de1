import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

export const linkingService = {
  /** Resolves to false when the device has no dialer. */
  async openDialer(digits) {
    const url = `tel:${digits}`;
    try {
      // `canOpenURL` is not asked first: Android 11+ answers false without a manifest query.
      return await Linking.openURL(url);
    } catch {
      // iOS also rejects when the user cancels the call prompt.
      return Platform.OS === 'ios' && Linking.canOpenURL(url).catch(() => false);
    }
  },

  /** Resolves to false when no browser opens `url`. */
  openWebPage: (url) => Linking.openURL(url).catch(() => false),

  /** Opens this app's page in the system settings. */
  openSystemSettings: () => Linking.openSettings(),

  /** Opens the device-wide location switch. iOS has no public link to it, only to the app's page. */
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
