import { useEffect } from 'react';

import { useAccessibilityPreferences } from '../context/AccessibilityProvider.jsx';
import { useServices } from '../context/ServicesContext.js';

const TOAST_DURATION_MS = 4000;
// A screen reader user must hear the message and then navigate to Undo.
const SCREEN_READER_TOAST_DURATION_MS = 20_000;

/** Speaks `announcement` and schedules `onTimeout`. A new `content` identity repeats both. */
export function useToastLifetime({ content, announcement, onTimeout }) {
  const { accessibilityService } = useServices();
  const { isScreenReaderEnabled } = useAccessibilityPreferences();

  useEffect(() => {
    accessibilityService.announce(announcement);
    const durationMs = isScreenReaderEnabled ? SCREEN_READER_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(onTimeout, durationMs);
    return () => clearTimeout(timer);
  }, [content, announcement, onTimeout, isScreenReaderEnabled, accessibilityService]);
}
