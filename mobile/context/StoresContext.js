import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);

/** Returns the stores themselves, for handlers that read state without subscribing to it. */
export function useStores() {
  return useContext(StoresContext);
}

/** Subscribes to the store named `storeName`: to its whole state, or to what `selector` returns. */
export function useAppStore(storeName, selector) {
  return useStore(useStores()[storeName], selector);
}
