import { REGIONS } from '../regions.js';
import { createSpacedKeyTable, createUnspacedKeyTable } from './keyTable.js';

// 서울시 and 강원도 are common spellings, and each starts with the region's short name.
const REGION_WORDS = new Map(
  REGIONS.map(({ code, name, shortName }) => [code, `${name} ${shortName}${name.slice(-1)}`]),
);

/** Former region names that REGION_WORDS does not produce. */
const FORMER_REGION_NAMES = { 52: '전라북도' };

/** Words that users add to an area although few names contain them, as in 노원구 특수학급. */
const KIND_WORDS = {
  school: '특수학교',
  class: '특수학급 특수반',
  center: '특수교육센터 교육청 교육지원청',
};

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

function getAreaText({ kind, region, address, servedDistricts, ownership }) {
  return [
    REGION_WORDS.get(region),
    FORMER_REGION_NAMES[region],
    address,
    servedDistricts?.join(' '),
    KIND_WORDS[kind],
    // 서울농학교 calls itself 국립서울농학교.
    ownership === 'national' ? '국립' : '',
  ].join(' ');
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
