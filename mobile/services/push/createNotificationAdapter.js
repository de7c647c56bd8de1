import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'notices';

/** Shown in Android's system settings, so it follows the phone's language and not the app's. */
const CHANNEL_NAMES = { ko: '공지 알림', en: 'Notices' };

/** Reads `status`, because `granted` can stay true on Android 13+ while notifications are off. */
function isGranted({ status }) {
  return status === 'granted';
}

/**
 * Adapts expo-notifications for local notifications only. It never requests a push token, which is
 * what would make the library contact Expo, Firebase or Apple.
 */
export function createNotificationAdapter({ localeService }) {
  // Without a handler, a notification is hidden while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function createAndroidChannel() {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: CHANNEL_NAMES[localeService.getLanguageCode()] ?? CHANNEL_NAMES.en,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }

  return {
    async requestPermission() {
      // Android 13+ shows no permission prompt until a channel exists.
      await createAndroidChannel();
      return isGranted(await Notifications.requestPermissionsAsync());
    },

    /** Never prompts. */
    async hasPermission() {
      return isGranted(await Notifications.getPermissionsAsync());
    },

    /** Replaces a presented notification that has the same `id`. `subtitle` may be null. */
    async presentNotification({ id, title, subtitle, body }) {
      // Settings restored from a backup can enable alerts with no `requestPermission` call.
      await createAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, subtitle, body, sound: true },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    dismissNotification: (id) => Notifications.dismissNotificationAsync(id),

    /** Calls `callback(id)` once per tap, including the tap that launched the app. */
    onNotificationTap(callback) {
      // The native module stores each response before it emits the event. Reading and clearing
      // the stored one reports a tap once, even when a cold start exposes it in both ways.
      function reportLastTap() {
        const response = Notifications.getLastNotificationResponse();
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        callback(response.notification.request.identifier);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportLastTap);
      reportLastTap();
      return () => subscription.remove();
    },
  };
}
