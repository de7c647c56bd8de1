/** Creates an in-memory notification adapter for `createPushService`, with controls for tests. */
export function createFakeNotificationAdapter() {
  const notificationsById = new Map();
  const presentedIds = [];
  let isPermissionGranted = true;
  let tapCallback = null;
  let pendingTapId = null;

  function reportPendingTap() {
    if (!tapCallback || pendingTapId === null) return;
    const id = pendingTapId;
    pendingTapId = null;
    tapCallback(id);
  }

  return {
    requestPermission: async () => isPermissionGranted,
    hasPermission: async () => isPermissionGranted,

    async presentNotification(notification) {
      if (!isPermissionGranted) return;
      notificationsById.set(notification.id, notification);
      presentedIds.push(notification.id);
    },

    async dismissNotification(id) {
      notificationsById.delete(id);
    },

    onNotificationTap(callback) {
      tapCallback = callback;
      reportPendingTap();
      return () => {
        tapCallback = null;
      };
    },

    // Controls.

    /** False refuses the next request and revokes a granted permission. */
    setPermissionGranted(isGranted) {
      isPermissionGranted = isGranted;
    },

    /** Returns the notifications that are shown now. */
    getNotifications: () => [...notificationsById.values()],

    /** Returns the id of every presentation so far, including repeated and dismissed ones. */
    getPresentedIds: () => presentedIds,

    /** A tap with no `onNotificationTap` callback is kept for the next one, as in a cold start. */
    tapNotification(id) {
      notificationsById.delete(id);
      pendingTapId = id;
      reportPendingTap();
    },
  };
}
