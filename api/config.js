import { z } from 'zod';

import { createIntegerSchema } from './createIntegerSchema.js';
import { OperatorError } from './OperatorError.js';

export const DEFAULT_CONFIG = {
  port: 4000,
  // A carrier puts many phones behind one address, and an open app polls about 3 times a minute.
  rateLimitPerMinute: 6000,
  trustProxy: ['loopback'],
  logLevel: 'info',
};

const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'];

const proxyAddressSchema = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be a hop count or a comma-separated list of addresses, CIDR subnets or "loopback"',
);

const databaseUrlSchema = z
  .string('is not set; export it, or copy .env.example to .env for the operator commands')
  .regex(/^postgres(ql)?:\/\//, 'must have the form postgres://user:password@host:5432/database');

/** An empty variable counts as unset. Errors omit the value, which can hold a password. */
function readVariable(environment, name, schema) {
  const result = schema.safeParse(environment[name] || undefined);
  if (!result.success) throw new OperatorError(`${name} ${result.error.issues[0].message}.`);
  return result.data;
}

function readTrustProxy(environment) {
  if (/^\d+$/.test(environment.TRUST_PROXY)) return Number(environment.TRUST_PROXY);
  const addressListSchema = z
    .string()
    .transform((text) => text.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddressSchema));
  return readVariable(
    environment,
    'TRUST_PROXY',
    addressListSchema.default(DEFAULT_CONFIG.trustProxy),
  );
}

export function readDatabaseUrl(environment) {
  return readVariable(environment, 'DATABASE_URL', databaseUrlSchema);
}

/** Returns the argument of `startServer`; throws an OperatorError that names a bad variable. */
export function readServerConfig(environment) {
  const { port, rateLimitPerMinute, logLevel } = DEFAULT_CONFIG;
  return {
    databaseUrl: readDatabaseUrl(environment),
    port: readVariable(environment, 'PORT', createIntegerSchema(0, 65_535).default(port)),
    rateLimitPerMinute: readVariable(
      environment,
      'RATE_LIMIT_PER_MINUTE',
      createIntegerSchema(1).default(rateLimitPerMinute),
    ),
    trustProxy: readTrustProxy(environment),
    logLevel: readVariable(
      environment,
      'LOG_LEVEL',
      z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default(logLevel),
    ),
  };
}
