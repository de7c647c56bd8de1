import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { readDatabaseUrl } from '../config.js';

const TERMINATION_TIMEOUT_MS = 5000;

function getDatabaseUrl(databaseName) {
  const url = new URL(readDatabaseUrl(process.env));
  url.pathname = databaseName;
  return url.href;
}

async function runAdminQuery(text, values) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates an empty, uniquely named database on the PostgreSQL server of DATABASE_URL. */
export async function createTestDatabase() {
  const name = `baeumgil_test_${randomBytes(8).toString('hex')}`;
  await runAdminQuery(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);

  const setConnectionsAllowed = (isAllowed) =>
    runAdminQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`);

  /** Ends the connections to this database that match the pattern, and returns their count. */
  async function terminateConnections(applicationNamePattern = '%') {
    const { rowCount } = await runAdminQuery(
      `SELECT pg_terminate_backend(pid, $3) FROM pg_stat_activity
       WHERE datname = $1 AND application_name LIKE $2`,
      [name, applicationNamePattern, TERMINATION_TIMEOUT_MS],
    );
    return rowCount;
  }

  return {
    databaseUrl: getDatabaseUrl(name),
    drop: () => runAdminQuery(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
    setConnectionsAllowed,
    terminateConnections,

    /** Makes the database unreachable until `setConnectionsAllowed(true)`. */
    async startOutage() {
      await setConnectionsAllowed(false);
      await terminateConnections();
    },
  };
}
