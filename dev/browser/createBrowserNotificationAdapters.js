import { showNotificationBanner } from './showNotificationBanner.js';

/** Set this `localStorage` key to "denied" to preview a refused or revoked permission. */
const PERMISSION_KEY = 'dev.notificationPermission';

async function hasPermission() {
  return localStorage.getItem(PERMISSION_KEY) !== 'denied';
}

/**
 * Creates the browser's arguments for `createPushService`. A notification is a banner in the page,
 * because a headless browser neither shows system notifications nor lets a test click them.
 */
export function createBrowserNotificationAdapters() {
  const bannersById = new Map();
  const tapCallbacks = new Set();

  function removeBanner(id) {
    bannersById.get(id)?.remove();
    bannersById.delete(id);
  }

  function reportTap(id) {
    removeBanner(id);
    tapCallbacks.forEach((callback) => callback(id));
  }

  return {
    notificationAdapter: {
      requestPermission: hasPermission,
      hasPermission,

      async presentNotification({ id, ...content }) {
        removeBanner(id);
        bannersById.set(
          id,
          showNotificationBanner(content, () => reportTap(id)),
        );
      },

      dismissNotification: async (id) => removeBanner(id),

      onNotificationTap(callback) {
        tapCallbacks.add(callback);
        return () => tapCallbacks.delete(callback);
      },
    },

    // A closed page runs no code, so there is no task to schedule.
    setBackgroundPollingEnabled: async () => {},
    generateInstallationId: () => 'browser-preview',
  };
}
