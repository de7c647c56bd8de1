import {
  institutionSchema,
  isWithinBounds,
  KOREA_BOUNDS,
  toDialableDigits,
  toWebUrl,
} from '@baeumgil/core';
import get from 'lodash/get.js';
import truncate from 'lodash/truncate.js';
import { z } from 'zod';

import { OperatorError } from '../OperatorError.js';

/** Validation stops here, so that a wholly wrong file fails at once with a readable message. */
const MAX_PROBLEM_COUNT = 10;

/** Several times the longest official name, address or homepage. */
const MAX_TEXT_LENGTH = 500;

const MAX_QUOTED_VALUE_LENGTH = 60;

/** An id is part of a notice topic, so it cannot hold the separators "," and ":". */
export const institutionIdSchema = z
  .string()
  .regex(/^[\w.-]{1,64}$/, 'must be 1 to 64 ASCII letters, digits, "_", "." or "-"');

const textSchema = z
  .string()
  .trim()
  .normalize('NFC')
  .max(MAX_TEXT_LENGTH, { error: `must have at most ${MAX_TEXT_LENGTH} characters`, abort: true })
  .regex(/^\P{Control}*$/u, 'must not contain a control character');

const requiredTextSchema = textSchema.min(1, 'must not be blank');

const phoneSchema = textSchema
  .refine(
    (phone) => toDialableDigits(phone) === phone.replace(/[-. ()]/g, ''),
    'must be one dialable number in national form, or null',
  )
  .nullable();

const publishableInstitutionSchema = institutionSchema
  .omit({ updatedAt: true })
  .extend({
    id: institutionIdSchema,
    name: requiredTextSchema,
    category: textSchema,
    address: textSchema,
    homepage: textSchema.refine(toWebUrl, 'must be an http(s) URL, or null').nullable(),
    phone: phoneSchema,
    fax: phoneSchema,
    district: requiredTextSchema.optional(),
    servedDistricts: z.array(requiredTextSchema).optional(),
  })
  .refine(
    (point) => (point.lat === null && point.lon === null) || isWithinBounds(point, KOREA_BOUNDS),
    { error: ({ input }) => `lat ${input.lat}, lon ${input.lon}: must be in Korea, or both null` },
  );

function quoteValue(value) {
  return truncate(JSON.stringify(value) ?? '(missing)', { length: MAX_QUOTED_VALUE_LENGTH });
}

function describeIssue(record, { path, message }) {
  if (path.length === 0) return message;
  return `${path.join('.')} ${quoteValue(get(record, path))}: ${message}`;
}

/**
 * Returns `records` as institutions without `updatedAt` and unknown fields, or throws an
 * OperatorError that gives the index, field and value of the first problems.
 */
export function validateInstitutions(records) {
  if (!Array.isArray(records) || records.length === 0) {
    throw new OperatorError('The dataset must have a non-empty "institutions" array.');
  }
  const institutionsById = new Map();
  const problems = [];
  for (const [index, record] of records.entries()) {
    const { data: institution, error } = publishableInstitutionSchema.safeParse(record);
    const addProblem = (problem) => problems.push(`institutions[${index}] ${problem}`);
    if (error) {
      error.issues.forEach((issue) => addProblem(describeIssue(record, issue)));
    } else if (institutionsById.has(institution.id)) {
      addProblem(`id "${institution.id}": must be unique`);
    } else {
      institutionsById.set(institution.id, institution);
    }
    if (problems.length >= MAX_PROBLEM_COUNT) break;
  }
  if (problems.length > 0) {
    const lines = ['The dataset is invalid:', ...problems.slice(0, MAX_PROBLEM_COUNT)];
    throw new OperatorError(lines.join('\n  '));
  }
  return [...institutionsById.values()];
}
