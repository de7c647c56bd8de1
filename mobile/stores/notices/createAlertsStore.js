import { z } from 'zod';

import { createPersistedStore } from '../createPersistedStore.js';
import { loadSilentTopic, pollAlertTopics } from './noticeSyncSteps.js';

function createActions(set, get, { services, storageStatus, settings, favorites }) {
  const { pushService } = services;
  const { updateSettings } = settings.getState();

  function revertToggles() {
    updateSettings({ pushNoticesEnabled: false, centerAlertsEnabled: false, pushToken: null });
    set({ isPermissionDenied: true });
  }

  function clearPermissionDenied() {
    if (get().isPermissionDenied) set({ isPermissionDenied: false });
  }

  async function enableToggle(settingName) {
    let pushToken;
    try {
      pushToken = await pushService.register();
    } catch {
      // This is not a refusal: the toggle stays off and the user sees that it was not saved.
      storageStatus.getState().reportWriteError();
      return;
    }
    if (pushToken === null) {
      revertToggles();
    } else {
      updateSettings({ [settingName]: true, pushToken });
      clearPermissionDenied();
    }
  }

  async function setToggle(settingName, isEnabled) {
    if (isEnabled) await enableToggle(settingName);
    else updateSettings({ [settingName]: false });
  }

  return {
    tappedNoticeId: null,

    setPushNoticesEnabled: (isEnabled) => setToggle('pushNoticesEnabled', isEnabled),
    setCenterAlertsEnabled: (isEnabled) => setToggle('centerAlertsEnabled', isEnabled),

    /** Applies a permission change made in the system settings. Never prompts or rejects. */
    async checkPermission() {
      // Read first: a permission prompt that is still open may enable a toggle during the check.
      const { pushNoticesEnabled, centerAlertsEnabled } = settings.getState();
      const hasPermission = await pushService.hasPermission().catch(() => null);
      if (hasPermission === true) clearPermissionDenied();
      if (hasPermission === false && (pushNoticesEnabled || centerAlertsEnabled)) revertToggles();
    },

    /** Reads every topic of the user now. Resolves to false on failure. */
    async refreshNotices() {
      const results = await Promise.all([
        pollAlertTopics({ settings, favorites }, pushService),
        loadSilentTopic({ settings }, pushService),
      ]);
      return results.every(Boolean);
    },

    reportNotificationTap(noticeId) {
      set({ tappedNoticeId: noticeId });
    },

    clearTappedNotice() {
      set({ tappedNoticeId: null });
    },
  };
}

/**
 * Holds the actions behind the alert toggles. Only `isPermissionDenied` is persisted, so that the
 * reason for reverted toggles is still shown after a relaunch.
 */
export function createAlertsStore(context) {
  return createPersistedStore(context, {
    key: 'alerts',
    schema: z.object({ isPermissionDenied: z.boolean().default(false) }),
    createActions: (set, get) => createActions(set, get, context),
  });
}
