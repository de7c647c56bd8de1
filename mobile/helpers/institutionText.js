import { CENTER_CATEGORIES, formatArea, SCHOOL_LEVELS } from '@baeumgil/core';

import { joinVisibleParts } from './joinParts.js';

const TRANSLATED_CATEGORIES = [...SCHOOL_LEVELS, ...CENTER_CATEGORIES];
const LOCALITY_PATTERN = /\s([^\s(]+[읍면동로길])(?=[\s\d]|$)/;

/** Returns the area and the town or road, such as "서울 종로구 필운대로". */
export function formatShortAddress(institution) {
  const locality = institution.address.match(LOCALITY_PATTERN)?.[1];
  if (!institution.district) return institution.address;
  return [formatArea(institution), locality].filter(Boolean).join(' ');
}

/** Translates a known `category` code; any other category is returned as written. */
export function formatCategory(t, { category }) {
  return TRANSLATED_CATEGORIES.includes(category) ? t(`categories.${category}`) : category;
}

export function formatOwnership(t, { ownership }) {
  return ownership ? t(`ownership.${ownership}`) : null;
}

export function formatStatisticsYear(t, { statisticsYear }) {
  return statisticsYear ? t('institution.statisticsYear', { year: statisticsYear }) : null;
}

export function listDisabilityAreaNames(t, { disabilityAreas }) {
  return disabilityAreas.map((area) => t(`disabilityAreas.${area}`));
}

/** Returns what distinguishes an institution within its kind: its category and disability areas. */
function listTraits(t, institution) {
  const category = institution.kind === 'school' ? null : formatCategory(t, institution);
  return [category, ...listDisabilityAreaNames(t, institution)].filter(Boolean);
}

/** Returns the one-line description of a compact row, such as "서울 강북구 · 청각장애". */
export function formatSummary(t, institution) {
  return joinVisibleParts([formatArea(institution), ...listTraits(t, institution)]);
}

export function formatShareText(t, { name, address, phone, homepage }) {
  const fieldLines = Object.entries({ address, phone, homepage })
    .filter(([, value]) => value)
    .map(([field, value]) => `${t(`fields.${field}`)}: ${value}`);
  return [name, ...fieldLines].join('\n');
}

/**
 * Returns the tags of a result row: colored `traits` and neutral `facts`. A school's last
 * disability area and a class count carry their year, so that old data does not look current.
 */
export function listTagTexts(t, institution) {
  const { kind, specialClassCount: count, statisticsYear: year } = institution;
  const appendYear = (text) => (year ? t('institution.withYear', { text, year }) : text);
  const traits = listTraits(t, institution);
  const facts = [formatOwnership(t, institution)].filter(Boolean);

  if (kind === 'school' && traits.length > 0) traits.push(appendYear(traits.pop()));
  if (kind === 'class' && count !== undefined) {
    facts.unshift(appendYear(t('institution.specialClassCount', { count })));
  }
  return { traits, facts };
}
