import { findCurrentDataset } from '../repositories/datasetRepository.js';

/** Returns the centers of the current dataset; none before the first publication. */
export async function listCenters(database) {
  const dataset = await findCurrentDataset(database);
  return dataset?.institutions.filter(({ kind }) => kind === 'center') ?? [];
}
