import { createContext, useContext, useEffect, useState } from 'react';

import { useServices } from './ServicesContext.js';

const DEFAULT_PREFERENCES = { isScreenReaderEnabled: false, isReduceMotionEnabled: false };

const AccessibilityContext = createContext(DEFAULT_PREFERENCES);

export function AccessibilityProvider({ children }) {
  const { accessibilityService } = useServices();
  const [preferences, setPreferences] = useState(DEFAULT_PREFERENCES);

  useEffect(() => {
    const loadPreferences = () => accessibilityService.getPreferences().then(setPreferences);
    loadPreferences();
    return accessibilityService.onChange(loadPreferences);
  }, [accessibilityService]);

  return <AccessibilityContext value={preferences}>{children}</AccessibilityContext>;
}

export function useAccessibilityPreferences() {
  return useContext(AccessibilityContext);
}
