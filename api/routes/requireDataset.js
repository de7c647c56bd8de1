import { HttpError } from './errors.js';

/** Returns the cached dataset; throws a 503 HttpError before the first publication. */
export function requireDataset(datasetCache) {
  const dataset = datasetCache.getDataset();
  if (!dataset) throw new HttpError(503, 'dataset_unavailable', 'No dataset is published.');
  return dataset;
}
