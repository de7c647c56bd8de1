import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterEach, beforeEach, test } from 'node:test';

import { pingDatabase, withDatabase } from '@baeumgil/api/repositories/database.js';
import { createTestDatabase } from '@baeumgil/api/test/createTestDatabase.js';

import { ensureDatabase } from '../ensureDatabase.js';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

afterEach(() => database.drop());

test('creates a missing database', async () => {
  await database.drop();

  await ensureDatabase(database.databaseUrl);

  await assert.doesNotReject(withDatabase(database.databaseUrl, pingDatabase));
});

test('keeps the contents of an existing database', async () => {
  const runQuery = (text) => withDatabase(database.databaseUrl, (pool) => pool.query(text));
  await runQuery('CREATE TABLE example AS SELECT 7 AS value');

  await ensureDatabase(database.databaseUrl);

  assert.deepEqual((await runQuery('TABLE example')).rows, [{ value: 7 }]);
});

test('reports a refused login in one line, with the fix', async () => {
  const url = new URL(database.databaseUrl);
  url.username = 'baeumgil_unknown_role';

  await assert.rejects(ensureDatabase(url.href), {
    message: /^.* refused the login of "baeumgil_unknown_role"\. Set DATABASE_URL=.* in \.env\.$/,
  });
});

test('reports an unreachable server in one line, with the fix', async (context) => {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  context.after(() => server.close());
  await once(server, 'listening');

  await assert.rejects(ensureDatabase(`postgres://user@127.0.0.1:${server.address().port}/name`), {
    message: /^PostgreSQL is unreachable at .* Start it or set DATABASE_URL in \.env\.$/,
  });
});

test('reports a malformed URL without printing its password', async () => {
  await assert.rejects(ensureDatabase('postgres://user:secret#1@localhost/name'), {
    message: 'DATABASE_URL is not a valid URL. Check its port and percent-encode its password.',
  });
});
