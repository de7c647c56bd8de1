import assert from 'node:assert/strict';

import { publishNotice } from '../../../api/notices/publishNotice.js';
import { createApiClient } from '../../../mobile/services/createApiClient.js';
import { startClient } from './startClient.js';
import { startCluster } from './startCluster.js';

const REGION_CODE = '11';

/** A lost notice leaves its test waiting. The timeout allows for several backoff delays. */
export const TEST_OPTIONS = { timeout: 120_000 };

/** Starts a cluster and a subscribed client, which stop when the test of `testContext` ends. */
export async function startScenario(testContext, { instanceCount = 1 } = {}) {
  const cluster = await startCluster({ instanceCount });
  testContext.after(cluster.close);

  async function launchClient(storedItems) {
    const apiClient = createApiClient({ baseUrl: cluster.baseUrl });
    const client = await startClient({ apiClient, homeRegion: REGION_CODE, storedItems });
    testContext.after(client.stop);
    return client;
  }

  const client = await launchClient();

  /** Resolves to the id of the published notice. */
  async function publishTitle(title) {
    const draft = { regionCodes: [REGION_CODE], title, body: '본문' };
    return (await publishNotice(cluster.pool, draft)).notices[0].id;
  }

  /** Like `publishTitle`, and also waits until the client has stored the notice. */
  async function deliverTitle(title) {
    const id = await publishTitle(title);
    await client.waitForNotice(id);
    return id;
  }

  return { cluster, client, launchClient, publishTitle, deliverTitle };
}

/** Asserts that the running poll gives one row and one notification for each of `expectedIds`. */
export async function assertDeliveredOnce(client, expectedIds) {
  await Promise.all(expectedIds.map(client.waitForNotice));
  // Reading to the end of the feed exposes a repeat that is still pending.
  await client.refreshNotices();

  const storedIds = client.getNotices().map(({ id }) => id);
  assert.deepEqual(storedIds.toSorted(), expectedIds.toSorted());
  assert.deepEqual(client.getPresentedIds().toSorted(), expectedIds.toSorted());
}
