import { networkInterfaces } from 'node:os';

import { readServerConfig } from '@baeumgil/api/config.js';
import { createIntegerSchema } from '@baeumgil/api/createIntegerSchema.js';
import { OperatorError } from '@baeumgil/api/OperatorError.js';

import { findLanAddress } from './findLanAddress.js';
import { resolveDataDirectory } from './paths.js';

const PORT_VARIABLES = ['PORT', 'PREVIEW_PORT', 'METRO_PORT', 'PREVIEW_METRO_PORT'];

function readPort(environment, name) {
  const result = createIntegerSchema(1, 65_535).safeParse(environment[name]);
  if (!result.success) throw new OperatorError(`${name} ${result.error.issues[0].message}.`);
  return result.data;
}

/** Reads the variables of .env.example. `ports` is keyed by variable name. */
export function readDevelopmentSettings(environment) {
  return {
    // Request logs would bury Metro's output.
    serverConfig: readServerConfig({ LOG_LEVEL: 'warn', ...environment }),
    ports: Object.fromEntries(PORT_VARIABLES.map((name) => [name, readPort(environment, name)])),
    dataDirectory: resolveDataDirectory(environment),
    lanHost: environment.LAN_HOST || findLanAddress(networkInterfaces()),
  };
}
