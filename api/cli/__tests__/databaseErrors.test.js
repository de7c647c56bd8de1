import assert from 'node:assert/strict';
import { test } from 'node:test';

import { setUpTestContext } from '../../test/createTestContext.js';
import { createTestDatabase } from '../../test/createTestDatabase.js';
import { runOperator } from '../../test/runOperator.js';

function publishInReadOnlySession(databaseUrl) {
  return runOperator(['notice', 'publish', '--region=11', '--title=안내', '--body=본문'], {
    databaseUrl,
    environment: { PGOPTIONS: '-c default_transaction_read_only=on' },
  });
}

test('a statement that PostgreSQL refuses is reported in one line', async (testCase) => {
  const { database } = await setUpTestContext(testCase);

  const { stderr } = await publishInReadOnlySession(database.databaseUrl);

  assert.match(stderr, /^error: PostgreSQL reported: .+ \(SQLSTATE 25006\)\.\n$/);
});

test('a migration that PostgreSQL refuses is reported in one line', async (testCase) => {
  const { databaseUrl, drop } = await createTestDatabase();
  testCase.after(drop);

  const { stderr } = await publishInReadOnlySession(databaseUrl);

  assert.match(stderr, /^error: Cannot migrate the database \(.+\)\.\n$/);
});
