import { useAppStore } from '../context/StoresContext.js';

/** Returns the index of the loaded dataset; it is empty until the dataset is ready. */
export function useSearchIndex() {
  return useAppStore('dataset', (dataset) => dataset.searchIndex);
}
