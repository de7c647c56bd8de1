import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';

/** The importer's id for an institution without a school code: a hash that includes its name. */
const HASHED_ID_PATTERN = /^[sce]-[0-9a-f]{12}$/;

/**
 * Two records of one kind are the same institution when they agree on every attribute of a rule
 * and no other unmatched record does. Rules run in this order, strongest first. A name, an address
 * or a phone alone is never enough: different schools share each of them.
 */
const MATCH_RULES = [
  // The id in the file is unchanged, and another attribute confirms it.
  ['code', 'name'],
  ['id', 'category', 'address'],
  ['id', 'category', 'phone'],
  // A new school code, district or region.
  ['name', 'category', 'address'],
  ['name', 'category', 'phone'],
  ['name', 'category', 'coordinates'],
  // A rename changes a hashed id. It keeps a code, so a new code and name is another school.
  ['isHashed', 'category', 'address', 'phone'],
  ['isHashed', 'category', 'address', 'fax'],
  ['isHashed', 'category', 'address', 'homepage'],
  ['isHashed', 'category', 'coordinates', 'phone'],
  // The id alone comes last, because another institution can take over a name and its hash.
  ['code'],
  ['sourceId'],
];

/** Drops the region's name (the first word), notes in parentheses and spaces. */
function normalizeAddress(address) {
  return address.replace(/^\S+|\([^)]*\)|\s/g, '');
}

/** Returns what MATCH_RULES compare; a falsy attribute is unknown and matches nothing. */
function getAttributes(institution, { id, sourceId }) {
  const { kind, name, category, address, phone, fax, homepage, lat, lon } = institution;
  return {
    recordId: institution.id,
    kind,
    id,
    sourceId,
    code: HASHED_ID_PATTERN.test(id) ? null : id,
    isHashed: HASHED_ID_PATTERN.test(sourceId),
    name: name.replace(/\s/g, ''),
    category: category || kind,
    address: normalizeAddress(address),
    coordinates: lat === null ? null : `${lat},${lon}`,
    phone: phone?.replace(/\D/g, ''),
    fax: fax?.replace(/\D/g, ''),
    homepage,
  };
}

/** A published institution is a candidate under its published id and under its source id. */
function listCandidates(institutions, sourceIds) {
  return institutions.flatMap((institution) => {
    const sourceId = sourceIds[institution.id];
    return uniq([institution.id, sourceId]).map((id) =>
      getAttributes(institution, { id, sourceId }),
    );
  });
}

function groupByRule(records, rule) {
  return groupBy(
    records.filter((record) => rule.every((attribute) => record[attribute])),
    (record) => [record.kind, ...rule.map((attribute) => record[attribute])].join('\n'),
  );
}

/** Returns the `[source id, published id]` pairs that `rule` matches one to one. */
function findUniquePairs(records, candidates, rule) {
  const candidatesByKey = groupByRule(candidates, rule);
  return Object.entries(groupByRule(records, rule)).flatMap(([key, group]) => {
    const publishedIds = uniq(candidatesByKey[key]?.map(({ recordId }) => recordId));
    const isUnique = group.length === 1 && publishedIds.length === 1;
    return isUnique ? [[group[0].recordId, publishedIds[0]]] : [];
  });
}

function matchPublishedIds(institutions, dataset) {
  const records = institutions.map((institution) =>
    getAttributes(institution, { id: institution.id, sourceId: institution.id }),
  );
  const candidateLists = [
    listCandidates(dataset.institutions, dataset.sourceIds),
    listCandidates(dataset.unlistedInstitutions, dataset.sourceIds),
  ];
  const publishedIdsBySourceId = new Map();
  const matchedIds = new Set();
  for (const rule of MATCH_RULES) {
    for (const candidates of candidateLists) {
      const pairs = findUniquePairs(
        records.filter(({ recordId }) => !publishedIdsBySourceId.has(recordId)),
        candidates.filter(({ recordId }) => !matchedIds.has(recordId)),
        rule,
      );
      for (const [sourceId, publishedId] of pairs) {
        publishedIdsBySourceId.set(sourceId, publishedId);
        matchedIds.add(publishedId);
      }
    }
  }
  return publishedIdsBySourceId;
}

function createUnusedId(sourceId, usedIds) {
  let suffix = 2;
  while (usedIds.has(`${sourceId}-${suffix}`)) suffix += 1;
  return `${sourceId}-${suffix}`;
}

/**
 * Gives each of `institutions` the id under which `dataset` lists or once listed it. A new
 * institution keeps the id from its file, with a suffix if that id was ever another's. Returns
 * `{institutions, sourceIds}`, where `sourceIds` maps each resulting id to the id in the file.
 */
export function carryOverIds(institutions, dataset) {
  const publishedIdsBySourceId = matchPublishedIds(institutions, dataset);
  const publishedIds = new Set(Object.keys(dataset.sourceIds));
  const usedIds = new Set([...publishedIds, ...institutions.map(({ id }) => id)]);

  function resolveId(sourceId) {
    if (publishedIdsBySourceId.has(sourceId)) return publishedIdsBySourceId.get(sourceId);
    return publishedIds.has(sourceId) ? createUnusedId(sourceId, usedIds) : sourceId;
  }

  return {
    institutions: institutions.map((record) => ({ ...record, id: resolveId(record.id) })),
    sourceIds: Object.fromEntries(institutions.map(({ id }) => [resolveId(id), id])),
  };
}
