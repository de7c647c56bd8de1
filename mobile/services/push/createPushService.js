import { createNoticePoller } from './createNoticePoller.js';

const INSTALLATION_ID_KEY = 'installationId';

/**
 * Creates the `PushService`, which polls our own server and presents local notifications. The
 * platform is reached only through the injected adapters, so this module also runs in Node.
 */
export function createPushService({
  apiClient,
  keyValueStorage,
  notificationAdapter,
  setBackgroundPollingEnabled,
  generateInstallationId,
}) {
  async function getInstallationId() {
    const storedId = await keyValueStorage.getItem(INSTALLATION_ID_KEY);
    if (storedId) return storedId;
    const installationId = generateInstallationId();
    await keyValueStorage.setItem(INSTALLATION_ID_KEY, installationId);
    return installationId;
  }

  return {
    ...createNoticePoller({ apiClient, keyValueStorage }),

    /**
     * Asks for notification permission. Resolves to the installation id, which the app never
     * sends, or to null on refusal. Needs no network.
     */
    async register() {
      return (await notificationAdapter.requestPermission()) ? getInstallationId() : null;
    },

    hasPermission: notificationAdapter.hasPermission,
    presentNotification: notificationAdapter.presentNotification,
    dismissNotification: notificationAdapter.dismissNotification,
    onNotificationTap: notificationAdapter.onNotificationTap,
    setBackgroundPollingEnabled,
  };
}
