import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertDeliveredOnce, startScenario, TEST_OPTIONS } from './support/startScenario.js';

test('several pages published while offline arrive once', TEST_OPTIONS, async (context) => {
  const { cluster, client, publishTitle, deliverTitle } = await startScenario(context);
  const earlierId = await deliverTitle('Before the outage');

  cluster.routeToInstances([]);
  const offlineIds = await Promise.all(
    Array.from({ length: 60 }, (_, index) => publishTitle(`Offline ${index}`)),
  );
  cluster.routeToInstances();

  await assertDeliveredOnce(client, [earlierId, ...offlineIds]);
});

test('a relaunch alerts only for what came while closed', TEST_OPTIONS, async (context) => {
  const { client, launchClient, publishTitle, deliverTitle } = await startScenario(context);
  await deliverTitle('Before closing');
  client.stop();
  const missedId = await publishTitle('While closed');

  const relaunchedClient = await launchClient(client.storedItems);

  assert.deepEqual(relaunchedClient.getPresentedIds(), [missedId]);
});
