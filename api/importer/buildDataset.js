import path from 'node:path';

import { institutionSchema } from '@baeumgil/core';
import partition from 'lodash/partition.js';

import { sortInstitutions } from '../sortInstitutions.js';
import { applyCorrections } from './corrections/applyCorrections.js';
import { readCorrections } from './corrections/readCorrections.js';
import { createCandidates, isListed } from './createCandidates.js';
import { createContactResolver } from './createContactResolver.js';
import { createCoordinateResolver } from './createCoordinateResolver.js';
import { createLocationIndex } from './createLocationIndex.js';
import { listInputFiles } from './files/listInputFiles.js';
import { readOfficialSources } from './files/readOfficialSources.js';
import { joinClassCounts } from './joinClassCounts.js';
import { joinDisabilityAreas } from './joinDisabilityAreas.js';
import { createReport } from './report/createReport.js';
import { createServedDistrictResolver, reportCoverageGaps } from './servedDistricts.js';

const CORRECTIONS_FILE_NAME = /^corrections\.(csv|xlsx)$/i;

const builtInstitutionSchema = institutionSchema.omit({ updatedAt: true });

function reportMissingStatistics(candidates, report) {
  for (const candidate of candidates) {
    if (candidate.kind === 'school' && !candidate.disabilityAreas?.length) {
      report.add('missing-disability-area', candidate);
    }
    if (!isListed(candidate) && candidate.specialClassCount === undefined) {
      report.add('missing-class-count', candidate);
    }
  }
}

/** Unlisted candidates still supply area codes, reference points and education offices. */
function resolveListedCandidates(candidates, locationIndex, report) {
  const resolveContacts = createContactResolver(candidates, report);
  const resolveCoordinates = createCoordinateResolver(candidates, locationIndex, report);
  const resolveServedDistricts = createServedDistrictResolver(candidates);
  return candidates.filter(isListed).map((candidate) => ({
    ...candidate,
    ...resolveContacts(candidate),
    ...resolveCoordinates(candidate),
    ...(candidate.kind === 'center' && { servedDistricts: resolveServedDistricts(candidate) }),
  }));
}

/**
 * Builds `{institutions, problems}` from the official files and corrections in `directory`.
 * The institutions are sorted and have no `updatedAt`. Throws an OperatorError for unusable input.
 */
export async function buildDataset(directory) {
  const report = createReport();
  const [correctionPaths, sourcePaths] = partition(await listInputFiles(directory), (filePath) =>
    CORRECTIONS_FILE_NAME.test(path.basename(filePath)),
  );
  const corrections = (await Promise.all(correctionPaths.map(readCorrections))).flat();
  const sources = await readOfficialSources(sourcePaths, report);
  const locationIndex = createLocationIndex(sources.locations);

  let candidates = createCandidates(sources, locationIndex, report);
  candidates = joinClassCounts(candidates, sources, report);
  candidates = joinDisabilityAreas(candidates, sources.disabilityAreas, report);
  candidates = applyCorrections(candidates, corrections, report);
  reportMissingStatistics(candidates, report);

  const listedCandidates = resolveListedCandidates(candidates, locationIndex, report);
  reportCoverageGaps(listedCandidates, report);

  // Parsing drops the working fields and fixes the order of the keys.
  const institutions = listedCandidates.map((candidate) => builtInstitutionSchema.parse(candidate));
  return { institutions: sortInstitutions(institutions), problems: report.listProblems() };
}
