import { useAppStore } from '../context/StoresContext.js';

/** Returns `showToast(messageKey)`. */
export function useShowToast() {
  return useAppStore('toast', (store) => store.showToast);
}
