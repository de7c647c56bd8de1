import { z } from 'zod';

/** Returns a schema that converts decimal digits to an integer from `minimum` to `maximum`. */
export function createIntegerSchema(minimum, maximum = Infinity) {
  const message =
    maximum === Infinity
      ? `must be an integer of at least ${minimum}`
      : `must be an integer from ${minimum} to ${maximum}`;
  return z
    .string(message)
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.int(message).min(minimum, message).max(maximum, message));
}
