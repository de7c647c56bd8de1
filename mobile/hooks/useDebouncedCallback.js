import debounce from 'lodash/debounce.js';
import { useEffect, useMemo } from 'react';

/** Returns `callback` debounced by `delayMs`. `callback` must have a stable identity. */
export function useDebouncedCallback(callback, delayMs) {
  const debouncedCallback = useMemo(() => debounce(callback, delayMs), [callback, delayMs]);
  useEffect(() => () => debouncedCallback.cancel(), [debouncedCallback]);
  return debouncedCallback;
}
