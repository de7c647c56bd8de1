import { OperatorError } from '@baeumgil/api/OperatorError.js';
import { DATABASE_TIMEOUT_MS } from '@baeumgil/api/repositories/database.js';
import pg from 'pg';

// SQLSTATE values.
const UNKNOWN_DATABASE_CODE = '3D000';
const AUTHORIZATION_ERROR_CLASS = '28';

function createClient(connectionString) {
  return new pg.Client({ connectionString, connectionTimeoutMillis: DATABASE_TIMEOUT_MS });
}

function describeConnectionError(error, { host, port, user }) {
  // pg reports a missing password itself, without a SQLSTATE.
  const isLoginError =
    error.code?.startsWith(AUTHORIZATION_ERROR_CLASS) || error.message.startsWith('SASL');
  return isLoginError
    ? `PostgreSQL at ${host}:${port} refused the login of "${user}". ` +
        `Set DATABASE_URL=postgres://<user>:<password>@${host}:${port}/baeumgil in .env.`
    : `PostgreSQL is unreachable at ${host}:${port} (${error.message || error.code}). ` +
        'Start it or set DATABASE_URL in .env.';
}

async function createDatabase(databaseUrl, name) {
  const maintenanceUrl = new URL(databaseUrl);
  maintenanceUrl.pathname = 'postgres';
  const client = createClient(maintenanceUrl.href);
  try {
    await client.connect();
    await client.query(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  } catch (error) {
    throw new OperatorError(
      `Cannot create the database "${name}" (${error.message}). ` +
        `Create it with \`createdb --owner ${client.user} ${name}\`.`,
    );
  } finally {
    await client.end();
  }
}

/** Creates the database of `databaseUrl` if it is missing. An OperatorError states the fix. */
export async function ensureDatabase(databaseUrl) {
  if (!URL.canParse(databaseUrl)) {
    throw new OperatorError(
      'DATABASE_URL is not a valid URL. Check its port and percent-encode its password.',
    );
  }
  const client = createClient(databaseUrl);
  try {
    await client.connect();
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_CODE) {
      throw new OperatorError(describeConnectionError(error, client));
    }
    await createDatabase(databaseUrl, client.database);
  } finally {
    await client.end();
  }
}
