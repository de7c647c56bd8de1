import { useEffect } from 'react';

import { useAppStore } from '../context/StoresContext.js';
import { useShowToast } from './useShowToast.js';

/** Tells the user when a stored value could not be read or a change could not be saved. */
export function useStorageToasts() {
  const showToast = useShowToast();
  const { writeErrorCount, unreadableKeys } = useAppStore('storageStatus');
  const hasUnreadableValue = unreadableKeys.length > 0;

  useEffect(() => {
    if (hasUnreadableValue) showToast('storage.readFailed');
  }, [hasUnreadableValue, showToast]);

  useEffect(() => {
    if (writeErrorCount > 0) showToast('storage.writeFailed');
  }, [writeErrorCount, showToast]);
}
