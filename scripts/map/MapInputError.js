/** A problem with the archive that the operator supplied; printed without a stack trace. */
export class MapInputError extends Error {
  name = 'MapInputError';
}
