import {
  formatCategory,
  formatOwnership,
  formatStatisticsYear,
  listDisabilityAreaNames,
} from './institutionText.js';
import { joinSpokenParts } from './joinParts.js';

const CONTACT_FIELD_NAMES = ['address', 'phone', 'fax', 'homepage'];
const STATISTICS_FIELD_NAMES = ['specialClassCount', 'specialClassStudentCount', 'disabilityAreas'];

const FIELD_NAMES_BY_KIND = {
  school: ['disabilityAreas', ...CONTACT_FIELD_NAMES],
  class: ['category', ...CONTACT_FIELD_NAMES, ...STATISTICS_FIELD_NAMES],
  center: ['category', 'servedDistricts', ...CONTACT_FIELD_NAMES],
};

function formatCount(t, key, count) {
  return count === undefined ? null : t(key, { count });
}

const FIELD_FORMATTERS = {
  category: (t, institution) =>
    institution.kind === 'school' ? t('kinds.school.name') : formatCategory(t, institution),
  ownership: formatOwnership,
  disabilityAreas: (t, institution) => listDisabilityAreaNames(t, institution).join(', '),
  specialClassCount: (t, { specialClassCount }) =>
    formatCount(t, 'institution.classCount', specialClassCount),
  specialClassStudentCount: (t, { specialClassStudentCount }) =>
    formatCount(t, 'institution.studentCount', specialClassStudentCount),
  servedDistricts: (_t, { servedDistricts }) => servedDistricts?.join(', '),
  address: (_t, { address }) => address,
  phone: (_t, { phone }) => phone,
  fax: (_t, { fax }) => fax,
  homepage: (_t, { homepage }) => homepage?.replace(/^https?:\/\/|\/$/g, ''),
};

/** Returns the names of the fields that any of `kinds` has, in display order. */
export function listFieldNames(kinds) {
  return [...new Set(kinds.flatMap((kind) => FIELD_NAMES_BY_KIND[kind]))];
}

/**
 * Returns one field for display. `text` is null when the value is missing, `yearText` is set for
 * a statistic, and `copyText` for a contact detail.
 */
export function formatField(t, institution, fieldName) {
  const text = FIELD_FORMATTERS[fieldName](t, institution) || null;
  const isStatistic = text !== null && STATISTICS_FIELD_NAMES.includes(fieldName);
  return {
    label: t(`fields.${fieldName}`),
    text,
    yearText: isStatistic ? formatStatisticsYear(t, institution) : null,
    copyText: CONTACT_FIELD_NAMES.includes(fieldName) ? institution[fieldName] : null,
  };
}

/** Returns the accessibility label of a formatted field; a missing value is read as words. */
export function formatSpokenField(t, { label, text, yearText }) {
  return joinSpokenParts([label, text ?? t('common.noInformation'), yearText]);
}
