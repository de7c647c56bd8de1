import { CENTER_CATEGORIES, SCHOOL_LEVELS, SPECIAL_SCHOOL_CATEGORY } from '@baeumgil/core';
import filter from 'lodash/filter.js';
import sortBy from 'lodash/sortBy.js';
import union from 'lodash/union.js';

import { isListed } from '../createCandidates.js';
import { createNameId } from '../institutionIds.js';
import { parseAddress } from '../values/parseAddress.js';
import { createCorrectionError } from './readCorrections.js';

/** Lets a `set` refer to an added or excluded institution wherever its row is. */
const ACTION_ORDER = ['add', 'set', 'exclude'];

const CATEGORIES_BY_KIND = {
  school: [SPECIAL_SCHOOL_CATEGORY],
  class: SCHOOL_LEVELS,
  center: CENTER_CATEGORIES,
};

function setValues(candidate, correction) {
  const { values } = correction;
  const correctedCandidate = {
    ...candidate,
    ...(values.address && parseAddress(values.address)),
    ...(values.kind === 'school' && { category: SPECIAL_SCHOOL_CATEGORY }),
    ...values,
    correctedFields: union(candidate.correctedFields, Object.keys(values)),
  };
  // The source's coordinates are those of the source's address.
  if (correctedCandidate.buildingKey !== candidate.buildingKey) {
    correctedCandidate.sourcePoint = null;
  }

  const { kind, category } = correctedCandidate;
  if (!CATEGORIES_BY_KIND[kind].includes(category)) {
    const categories = CATEGORIES_BY_KIND[kind].join(', ');
    throw createCorrectionError(correction, `category of a ${kind} must be one of ${categories}`);
  }
  return correctedCandidate;
}

function createAddedCandidate(correction) {
  const { targetId, fileName, lineNumber } = correction;
  const blankCandidate = { phone: '', fax: '', homepage: '', sourcePoint: null, isAdded: true };
  const candidate = setValues({ ...blankCandidate, fileName, lineNumber }, correction);
  return { ...candidate, id: targetId || createNameId(candidate) };
}

/** Finds the official record of an added institution, which may have gained a school code. */
function findListedNamesake(candidates, { name, kind, region, district }) {
  return filter(candidates, { name, kind, region, district }).find(isListed);
}

/** True if `correction` holds the coordinates of an address that `candidate` has since left. */
function hasOutdatedCoordinates({ values, reportedAddress }, candidate) {
  if (!values.lat || values.address || !reportedAddress) return false;
  return reportedAddress.buildingKey !== candidate.buildingKey;
}

/**
 * Returns the candidates after `corrections`. A correction that newer official files have made
 * obsolete is reported and does not fail the build.
 */
export function applyCorrections(candidates, corrections, report) {
  const candidatesById = new Map(candidates.map((candidate) => [candidate.id, candidate]));

  for (const correction of sortBy(corrections, ({ action }) => ACTION_ORDER.indexOf(action))) {
    const { action, targetId } = correction;
    const target = candidatesById.get(targetId);
    if (action === 'add') {
      const candidate = createAddedCandidate(correction);
      const duplicate =
        candidatesById.get(candidate.id) ?? findListedNamesake(candidates, candidate);
      if (duplicate) {
        report.add('unused-correction', correction, `id ${duplicate.id} already exists`);
      } else {
        candidatesById.set(candidate.id, candidate);
      }
    } else if (!target) {
      report.add('unused-correction', correction, `id ${targetId} does not exist`);
    } else if (action === 'exclude') {
      candidatesById.delete(targetId);
    } else if (hasOutdatedCoordinates(correction, target)) {
      report.add('unused-correction', correction, `id ${targetId} moved to ${target.address}`);
    } else {
      candidatesById.set(targetId, setValues(target, correction));
    }
  }
  return [...candidatesById.values()];
}
