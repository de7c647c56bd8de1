import {
  DISABILITY_TYPES,
  INSTITUTION_KINDS,
  MAX_QUERY_LENGTH,
  searchInstitutions,
} from '@baeumgil/core';
import { z } from 'zod';

import { createIntegerSchema } from '../createIntegerSchema.js';
import { commaSeparatedListSchema, parseQueryParameters } from './queryParameters.js';
import { requireDataset } from './requireDataset.js';

/** One page of the app's result list. */
const DEFAULT_LIMIT = 50;

/** Keeps a reply near 100 KB. */
const MAX_LIMIT = 200;

export const searchParametersSchema = z.object({
  kind: z.enum(INSTITUTION_KINDS, `must be one of ${INSTITUTION_KINDS.join(', ')}`).optional(),
  q: z
    .string()
    .max(MAX_QUERY_LENGTH, `must have at most ${MAX_QUERY_LENGTH} characters`)
    .default(''),
  types: commaSeparatedListSchema
    .pipe(z.array(z.enum(DISABILITY_TYPES, `must list only ${DISABILITY_TYPES.join(', ')}`)))
    .transform((types) => [...new Set(types)])
    .default([]),
  limit: createIntegerSchema(1, MAX_LIMIT).default(DEFAULT_LIMIT),
  offset: createIntegerSchema(0).default(0),
});

export function createSearchHandler(datasetCache) {
  return (request, response) => {
    const { kind, q, types, limit, offset } = parseQueryParameters(request, searchParametersSchema);
    const { version, searchIndex } = requireDataset(datasetCache);
    const matches = searchInstitutions(searchIndex, { kind, query: q, disabilityTypes: types });
    response.json({
      version,
      totalCount: matches.length,
      institutions: matches.slice(offset, offset + limit),
    });
  };
}
