import { institutionSchema } from '@baeumgil/core';
import differenceBy from 'lodash/differenceBy.js';
import isEqual from 'lodash/isEqual.js';

const COMPARED_FIELDS = Object.keys(institutionSchema.omit({ updatedAt: true }).shape);

/**
 * Compares two lists by id, ignoring `updatedAt`. `added`, `removed` and `unchanged` (the previous
 * records) hold institutions; `changed` holds `{previous, next, fields}`.
 */
export function diffInstitutions(previousInstitutions, nextInstitutions) {
  const previousById = new Map(previousInstitutions.map((previous) => [previous.id, previous]));
  const removed = differenceBy(previousInstitutions, nextInstitutions, 'id');
  const diff = { added: [], changed: [], unchanged: [], removed };
  for (const next of nextInstitutions) {
    const previous = previousById.get(next.id);
    if (!previous) {
      diff.added.push(next);
      continue;
    }
    const fields = COMPARED_FIELDS.filter((field) => !isEqual(previous[field], next[field]));
    if (fields.length > 0) diff.changed.push({ previous, next, fields });
    else diff.unchanged.push(previous);
  }
  return diff;
}
