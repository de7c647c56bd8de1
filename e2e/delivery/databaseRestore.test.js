import assert from 'node:assert/strict';
import { test } from 'node:test';

import { retractNotice } from '../../api/notices/retractNotice.js';
import { backUpDatabase } from './support/backUpDatabase.js';
import { assertDeliveredOnce, startScenario, TEST_OPTIONS } from './support/startScenario.js';

test('a notice that reuses a lost log position arrives once', TEST_OPTIONS, async (context) => {
  const { cluster, client, publishTitle, deliverTitle } = await startScenario(context);
  const backedUpId = await deliverTitle('In the backup');
  const restoreBackup = await backUpDatabase(context, cluster.database);
  const erasedId = await deliverTitle('Erased by the restore');

  await restoreBackup();
  const laterId = await publishTitle('After the restore');

  await assertDeliveredOnce(client, [backedUpId, erasedId, laterId]);
});

test('a restore does not bring a retracted notice back', TEST_OPTIONS, async (context) => {
  const { cluster, client, deliverTitle } = await startScenario(context);
  const retractedId = await deliverTitle('Retracted after the backup');
  const restoreBackup = await backUpDatabase(context, cluster.database);
  await retractNotice(cluster.pool, retractedId);
  await client.waitForNotices((notices) => notices.length === 0);

  await restoreBackup();
  await deliverTitle('After the restore');

  const titles = client.getNotices().map(({ title }) => title);
  assert.deepEqual(titles, ['After the restore']);
});
