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
  const { requestPermission, hasPermission, presentNotification } = notificationAdapter;
  const { dismissNotification, onNotificationTap } = notificationAdapter;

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
     * Asks for notification permission. Resolves to the installation id, which never leaves the
     * phone, or to null on refusal. Needs no network.
     */
    async register() {
      return (await requestPermission()) ? getInstallationId() : null;
    },

    hasPermission,
    presentNotification,
    dismissNotification,
    onNotificationTap,
    setBackgroundPollingEnabled,
  };
}
