import { useAppStore } from '../context/StoresContext.js';

/** Returns the dataset store's state, plus whether a check or download is running. */
export function useDatasetSync() {
  const dataset = useAppStore('dataset');
  return { ...dataset, isSyncing: ['checking', 'downloading'].includes(dataset.syncStatus) };
}
