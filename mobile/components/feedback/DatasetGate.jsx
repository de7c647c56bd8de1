import { useAppStore } from '../../context/StoresContext.js';
import { DatasetUnavailableState } from './DatasetUnavailableState.jsx';
import { SkeletonRows } from './SkeletonRows.jsx';

/** Renders `children` once the dataset is ready, and the loading or failed state until then. */
export function DatasetGate({ hasChips, children }) {
  const status = useAppStore('dataset', (dataset) => dataset.status);
  if (status === 'loading') return <SkeletonRows hasChips={hasChips} />;
  if (status === 'unavailable') return <DatasetUnavailableState />;
  return children;
}
