import { REGIONS } from '../regions.js';
import { createSpacedKeyTable, createUnspacedKeyTable } from './keyTable.js';

// 서울시 and 강원도 are common spellings, and each starts with the region's short name.
const REGION_WORDS = new Map(
  REGIONS.map(({ code, name, shortName }) => [code, `${name} ${shortName}${name.slice(-1)}`]),
);

/**
 * Creates an index over `institutions`, which must be sorted by name and never mutated.
 * Takes constant time: each part of the index is built on first use.
 */
export function createSearchIndex(institutions) {
  return { institutions, cache: new Map() };
}

function getCachedValue({ cache }, cacheKey, createValue) {
  if (!cache.has(cacheKey)) {
    cache.set(cacheKey, createValue());
  }
  return cache.get(cacheKey);
}

/** Returns the institution with `id`, or undefined. */
export function getInstitution(searchIndex, id) {
  const institutionsById = getCachedValue(
    searchIndex,
    'institutionsById',
    () => new Map(searchIndex.institutions.map((institution) => [institution.id, institution])),
  );
  return institutionsById.get(id);
}

/** Returns the same name-ordered array on every call. An undefined `kind` lists all kinds. */
export function listInstitutions(searchIndex, kind) {
  if (kind === undefined) {
    return searchIndex.institutions;
  }
  return getCachedValue(searchIndex, `institutions:${kind}`, () =>
    searchIndex.institutions.filter((institution) => institution.kind === kind),
  );
}

function getAreaText({ region, address, servedDistricts }) {
  return `${REGION_WORDS.get(region)} ${address} ${servedDistricts?.join(' ') ?? ''}`;
}

/** Returns the `names` and `areas` key tables, whose rows are those of `listInstitutions`. */
export function getKeyTables(searchIndex, kind) {
  return getCachedValue(searchIndex, `keyTables:${kind}`, () => {
    const institutions = listInstitutions(searchIndex, kind);
    return {
      names: createUnspacedKeyTable(institutions.map((institution) => institution.name)),
      areas: createSpacedKeyTable(institutions.map(getAreaText)),
    };
  });
}

/** Builds the keys of `kind` ahead of its first query. */
export function prepareSearchIndex(searchIndex, kind) {
  getKeyTables(searchIndex, kind);
}
