import { z } from 'zod';

import { HttpError } from './errors.js';

export const commaSeparatedListSchema = z
  .string('is required')
  .transform((text) => text.split(','));

function throwInvalidParameter(name, problem) {
  throw new HttpError(400, 'invalid_parameter', `Parameter "${name}" ${problem}.`);
}

/**
 * Parses the query string with the zod object `schema`. An empty parameter counts as absent and
 * an unknown one is ignored. Throws a 400 HttpError that names the first invalid parameter.
 */
export function parseQueryParameters({ query }, schema) {
  const parameters = {};
  for (const name of Object.keys(schema.shape)) {
    if (Array.isArray(query[name])) throwInvalidParameter(name, 'must be given once');
    parameters[name] = query[name] || undefined;
  }
  const result = schema.safeParse(parameters);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throwInvalidParameter(path[0], message);
  }
  return result.data;
}
