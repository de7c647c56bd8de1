import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LISTENER_APPLICATION_NAME } from '../../api/repositories/listenForChanges.js';
import { assertDeliveredOnce, startScenario, TEST_OPTIONS } from './support/startScenario.js';

for (const signal of ['SIGTERM', 'SIGKILL']) {
  test(`notices arrive once across a restart after ${signal}`, TEST_OPTIONS, async (context) => {
    const { cluster, client, publishTitle, deliverTitle } = await startScenario(context);
    const earlierId = await deliverTitle('Before the restart');

    await cluster.stopInstance(cluster.getInstances()[0], signal);
    const outageId = await publishTitle('While stopped');
    await cluster.startInstance();
    const laterId = await publishTitle('After the restart');

    await assertDeliveredOnce(client, [earlierId, outageId, laterId]);
  });
}

test('a notice published while LISTEN is down arrives once', TEST_OPTIONS, async (context) => {
  const { cluster, client, publishTitle, deliverTitle } = await startScenario(context);
  const { database } = cluster;
  const earlierId = await deliverTitle('Before the disconnection');

  // The publisher keeps its open connection, but the listener cannot reconnect yet.
  await database.setConnectionsAllowed(false);
  const terminatedCount = await database.terminateConnections(LISTENER_APPLICATION_NAME);
  const outageId = await publishTitle('With no listener');
  await database.setConnectionsAllowed(true);

  assert.equal(terminatedCount, 1);
  await assertDeliveredOnce(client, [earlierId, outageId]);
});
