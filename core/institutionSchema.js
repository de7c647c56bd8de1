import { z } from 'zod';

import { DISABILITY_TYPES, INSTITUTION_KINDS, OWNERSHIP_TYPES } from './institutionCodes.js';
import { REGION_CODES } from './regions.js';

const nonEmptyString = z.string().min(1);
const count = z.int().nonnegative();

/** One record of the published dataset. Parsing drops unknown fields. */
export const institutionSchema = z.object({
  id: nonEmptyString,
  kind: z.enum(INSTITUTION_KINDS),
  name: nonEmptyString,
  disabilityAreas: z.array(z.enum(DISABILITY_TYPES)).default([]),
  category: z.string(),
  address: z.string(),
  region: z.enum(REGION_CODES),
  lat: z.number().min(-90).max(90).nullable(),
  lon: z.number().min(-180).max(180).nullable(),
  homepage: nonEmptyString.nullable(),
  phone: nonEmptyString.nullable(),
  fax: nonEmptyString.nullable(),
  updatedAt: z.iso.datetime({ offset: true }),
  district: nonEmptyString.optional(),
  ownership: z.enum(OWNERSHIP_TYPES).optional(),
  specialClassCount: count.optional(),
  specialClassStudentCount: count.optional(),
  statisticsYear: count.optional(),
  servedDistricts: z.array(nonEmptyString).optional(),
});

/** The body of `GET /data/institutions.json`. */
export const datasetSchema = z.object({
  version: nonEmptyString,
  institutions: z.array(institutionSchema).min(1),
});

/** The body of `GET /search`. */
export const searchResponseSchema = z.object({
  version: nonEmptyString,
  totalCount: count,
  institutions: z.array(institutionSchema),
});
