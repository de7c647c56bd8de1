import { createHash } from 'node:crypto';

import countBy from 'lodash/countBy.js';
import sortBy from 'lodash/sortBy.js';

import { toComparisonKey } from './values/parseCells.js';

const ID_PREFIXES = { school: 's', class: 'c', center: 'e' };
/** With 48 bits, the chance of any collision among 10,000 ids is below one in five million. */
const HASH_DIGIT_COUNT = 12;

function createHashedId({ kind, region, district, name }, extraParts) {
  const identity = [kind, region, district, toComparisonKey(name), ...extraParts].join('\n');
  const hash = createHash('sha256').update(identity).digest('hex');
  return `${ID_PREFIXES[kind]}-${hash.slice(0, HASH_DIGIT_COUNT)}`;
}

export function createSchoolCodeId(kind, schoolCode) {
  return `${ID_PREFIXES[kind]}-${schoolCode}`;
}

/** Returns the id of an institution that has no school code. */
export function createNameId(candidate) {
  return createHashedId(candidate, []);
}

/**
 * Returns candidates without a school code, each with a unique id. Namesakes within a district all
 * add their address to the hash, so that none gets the plain id by coming first.
 */
export function assignHashedIds(candidates, report) {
  const countsByNameId = countBy(candidates, createNameId);
  const candidatesById = new Map();
  const getContent = ({ fileName, lineNumber, ...values }) => JSON.stringify(values);

  for (const candidate of sortBy(candidates, getContent)) {
    const nameId = createNameId(candidate);
    const addressKey = candidate.buildingKey ?? toComparisonKey(candidate.address);
    const id = countsByNameId[nameId] > 1 ? createHashedId(candidate, [addressKey]) : nameId;
    if (candidatesById.has(id)) {
      report.add('duplicate-row', candidate, `line ${candidatesById.get(id).lineNumber} is used`);
    } else {
      candidatesById.set(id, { ...candidate, id });
    }
  }
  return [...candidatesById.values()];
}
