import { test } from 'node:test';

import { assertDeliveredOnce, startScenario, TEST_OPTIONS } from './support/startScenario.js';

test('notices arrive once while the client alternates instances', TEST_OPTIONS, async (context) => {
  const { cluster, client, deliverTitle } = await startScenario(context, { instanceCount: 2 });
  const [firstInstance, secondInstance] = cluster.getInstances();
  const ids = [];

  for (const instance of [firstInstance, secondInstance, firstInstance]) {
    cluster.routeToInstances([instance]);
    ids.push(await deliverTitle(`Notice ${ids.length}`));
  }

  await assertDeliveredOnce(client, ids);
});

test('concurrent publications arrive once across a failover', TEST_OPTIONS, async (context) => {
  const scenario = await startScenario(context, { instanceCount: 2 });
  const { cluster, client, publishTitle, deliverTitle } = scenario;
  const [activeInstance] = cluster.getInstances();
  cluster.routeToInstances([activeInstance]);
  const earlierId = await deliverTitle('Before the failover');

  const publications = Array.from({ length: 40 }, (_, index) => publishTitle(`Notice ${index}`));
  await Promise.race(publications);
  await cluster.stopInstance(activeInstance, 'SIGKILL');

  await assertDeliveredOnce(client, [earlierId, ...(await Promise.all(publications))]);
});
