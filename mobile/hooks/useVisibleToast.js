import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccessibilityPreferences } from '../context/AccessibilityProvider.jsx';
import { useServices } from '../context/ServicesContext.js';
import { useAppStore } from '../context/StoresContext.js';

const TOAST_DURATION_MS = 4000;
// A screen reader user must hear the message and then navigate to Undo.
const SCREEN_READER_TOAST_DURATION_MS = 20_000;

/** Returns the visible toast or null. Announces the toast and dismisses it after its duration. */
export function useVisibleToast() {
  const { t } = useTranslation();
  const { accessibilityService } = useServices();
  const { isScreenReaderEnabled } = useAccessibilityPreferences();
  const { toast, dismissToast } = useAppStore('toast');
  const restoreFavorites = useAppStore('favorites', (store) => store.restoreFavorites);
  const message = toast && t(toast.messageKey, { count: toast.removedFavorites.length });
  const canUndo = toast?.removedFavorites.length > 0;
  const announcement = canUndo ? t('favorites.undoAnnouncement', { message }) : message;

  useEffect(() => {
    if (!toast) return undefined;
    accessibilityService.announce(announcement);
    const durationMs = isScreenReaderEnabled ? SCREEN_READER_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(dismissToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, announcement, isScreenReaderEnabled, accessibilityService, dismissToast]);

  function undoRemovals() {
    restoreFavorites(toast.removedFavorites);
    dismissToast();
  }

  return toast && { message, canUndo, undoRemovals };
}
