import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react';

import { TRANSITION_DURATION_MS } from '../constants/layout.js';
import { useAccessibilityPreferences } from './AccessibilityProvider.jsx';
import { useServices } from './ServicesContext.js';

// Screen readers ignore a focus request for an element that is still moving onto the screen.
const FOCUS_DELAY_MS = TRANSITION_DURATION_MS + 100;

const FocusScopeContext = createContext(null);

/**
 * Owns the screen reader focus of one view or sheet. When the scope becomes active, its heading is
 * replaced or a nested scope closes, focus moves to its last pressed control, or else to its heading.
 */
export function FocusScope({ isActive = true, children }) {
  const { accessibilityService } = useServices();
  const { isScreenReaderEnabled } = useAccessibilityPreferences();
  const parentScope = useFocusScope();
  const [headingElement, setHeadingElement] = useState(null);
  const [requestCount, setRequestCount] = useState(0);
  const targetRef = useRef(null);
  const [hasNestedScope, setHasNestedScope] = useState(false);
  const shouldTakeFocus = isScreenReaderEnabled && isActive && !hasNestedScope;

  useEffect(() => {
    parentScope?.setHasNestedScope(true);
    return () => parentScope?.setHasNestedScope(false);
  }, [parentScope]);

  useEffect(() => {
    if (!shouldTakeFocus) return undefined;
    const timer = setTimeout(() => {
      const element = targetRef.current?.elementRef.current ?? headingElement;
      if (element) accessibilityService.moveFocus(element);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shouldTakeFocus, headingElement, requestCount, accessibilityService]);

  const scope = useMemo(
    () => ({
      setHeadingElement,
      setHasNestedScope,
      recordPress(elementRef) {
        targetRef.current = { elementRef };
      },
      requestFocus(elementRef) {
        targetRef.current = { elementRef };
        setRequestCount((count) => count + 1);
      },
    }),
    [],
  );

  return <FocusScopeContext value={scope}>{children}</FocusScopeContext>;
}

/** Returns the enclosing scope, or null outside any view (the tab bar, the toast). */
export function useFocusScope() {
  return useContext(FocusScopeContext);
}
