import { createSearchIndex } from '@baeumgil/core';

import { coalesceCalls } from '../coalesceCalls.js';
import { findCurrentDataset, findCurrentDatasetId } from '../repositories/datasetRepository.js';
import { encodeDataset } from './encodeDataset.js';

async function loadDataset(pool) {
  const { id, version, institutions } = await findCurrentDataset(pool);
  const { etag, bodiesByEncoding } = await encodeDataset({ version, institutions });
  return { id, version, etag, bodiesByEncoding, searchIndex: createSearchIndex(institutions) };
}

/** Holds the current dataset in memory. A failed `refresh` keeps the previous one. */
export function createDatasetCache(pool) {
  let dataset;

  return {
    getDataset: () => dataset,
    refresh: coalesceCalls(async () => {
      const currentId = await findCurrentDatasetId(pool);
      if (currentId && currentId !== dataset?.id) dataset = await loadDataset(pool);
    }),
  };
}
