import { fileURLToPath } from 'node:url';

import noop from 'lodash/noop.js';
import { runner as runMigrations } from 'node-pg-migrate';
import pg from 'pg';

import { OperatorError } from '../OperatorError.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Half of the app's 10 s request timeout, so that an outage is reported as a 503. */
export const DATABASE_TIMEOUT_MS = 5000;

/** An arbitrary advisory lock key, distinct from the one that node-pg-migrate uses. */
const WRITE_LOCK_KEY = 1;

async function connectClient(pool) {
  try {
    return await pool.connect();
  } catch (error) {
    // The AggregateError of a host with several addresses has a code but no message.
    throw new OperatorError(
      `Cannot connect to PostgreSQL (${error.message || error.code}). Check DATABASE_URL.`,
    );
  }
}

async function migrateDatabase(pool) {
  const client = await connectClient(pool);
  try {
    await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: noop,
    });
  } catch (error) {
    // node-pg-migrate appends the stack of the cause to its message.
    const [reason] = error.message.split('\n');
    throw new OperatorError(`Cannot migrate the database (${reason}).`, { cause: error });
  } finally {
    client.release();
  }
}

/** Applies pending migrations and returns a connection pool, which the caller ends. */
export async function openDatabase(databaseUrl, { queryTimeoutMs } = {}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
  });
  // A lost connection rejects its queries and leaves the pool; unhandled, it would end the process.
  pool.on('error', noop);
  pool.on('connect', (client) => client.on('error', noop));
  try {
    await migrateDatabase(pool);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return pool;
}

/** Runs `callback(pool)` on a migrated database, then ends the pool. */
export async function withDatabase(databaseUrl, callback) {
  const pool = await openDatabase(databaseUrl);
  try {
    return await callback(pool);
  } finally {
    await pool.end();
  }
}

/**
 * Runs `callback(client)` in a transaction that excludes every other writer. Rows therefore
 * commit in position order, and a reader never passes a position that commits later.
 */
export async function withWriteTransaction(pool, callback) {
  const client = await pool.connect();
  try {
    await client.query('BEGIN ISOLATION LEVEL READ COMMITTED');
    await client.query('SELECT pg_advisory_xact_lock($1)', [WRITE_LOCK_KEY]);
    const result = await callback(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Destroying the connection rolls the transaction back, also when the connection is broken.
    client.release(true);
    throw error;
  }
}

export async function pingDatabase(database) {
  await database.query('SELECT 1');
}
