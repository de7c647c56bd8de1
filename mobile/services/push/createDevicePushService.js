import { randomUUID } from 'expo-crypto';

import { createNotificationAdapter } from './createNotificationAdapter.js';
import { createPushService } from './createPushService.js';
import { setBackgroundPollingEnabled } from './noticeTask.js';

export function createDevicePushService({ apiClient, keyValueStorage, localeService }) {
  return createPushService({
    apiClient,
    keyValueStorage,
    notificationAdapter: createNotificationAdapter({ localeService }),
    setBackgroundPollingEnabled,
    generateInstallationId: randomUUID,
  });
}
