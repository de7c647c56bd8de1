import { useEffect, useRef } from 'react';

import { useFocusScope } from '../context/FocusScope.jsx';

/** Returns a ref whose element receives the screen reader focus each time `value` changes. */
export function useFocusOnChange(value) {
  const { requestFocus } = useFocusScope();
  const elementRef = useRef(null);
  const previousValueRef = useRef(value);

  useEffect(() => {
    if (previousValueRef.current !== value) requestFocus(elementRef);
    previousValueRef.current = value;
  }, [value, requestFocus]);

  return elementRef;
}
