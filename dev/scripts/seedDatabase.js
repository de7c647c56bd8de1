import { existsSync } from 'node:fs';
import path from 'node:path';

import { listCenters } from '@baeumgil/api/datasets/listCenters.js';
import { publishDataset } from '@baeumgil/api/datasets/publishDataset.js';
import { buildDataset } from '@baeumgil/api/importer/buildDataset.js';
import { publishNotice } from '@baeumgil/api/notices/publishNotice.js';
import { listDatasets } from '@baeumgil/api/repositories/datasetRepository.js';
import { listPublications } from '@baeumgil/api/repositories/noticeRepository.js';

import { generateSampleInstitutions } from '../sample/generateSampleInstitutions.js';
import { createSampleNotices } from '../sample/sampleNotices.js';

const DAY_MS = 24 * 60 * 60 * 1000;

async function loadInstitutions({ dataDirectory, log }) {
  const sourceDirectory = dataDirectory && path.join(dataDirectory, 'institutions');
  if (sourceDirectory && existsSync(sourceDirectory)) {
    log(`Importing the official files in ${sourceDirectory}.`);
    return (await buildDataset(sourceDirectory)).institutions;
  }
  log('DATA_DIRECTORY has no institutions directory: publishing fictional sample data.');
  return generateSampleInstitutions();
}

async function seedNotices(pool, { log }) {
  if ((await listPublications(pool, 1)).length > 0) return;
  const [center] = await listCenters(pool);
  for (const { ageDays, ...draft } of createSampleNotices(center.id)) {
    await publishNotice(pool, draft, { now: new Date(Date.now() - ageDays * DAY_MS) });
  }
  log(`Published sample notices for every region and for ${center.name}.`);
}

/**
 * Publishes a dataset and the sample notices. A database that already has a dataset gets neither,
 * because DATABASE_URL may name a production database, whose notices alert real phones.
 */
export async function seedDatabase(pool, { dataDirectory, log }) {
  let [dataset] = await listDatasets(pool);
  if (!dataset) {
    dataset = await publishDataset(pool, await loadInstitutions({ dataDirectory, log }));
    await seedNotices(pool, { log });
  }
  log(`Serving dataset version ${dataset.version}.`);
}
