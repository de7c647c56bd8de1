import { publishDataset } from '@baeumgil/api/datasets/publishDataset.js';
import { withDatabase } from '@baeumgil/api/repositories/database.js';
import { createTestDatabase } from '@baeumgil/api/test/createTestDatabase.js';
import { runOperator } from '@baeumgil/api/test/runOperator.js';
import { spawnServer } from '@baeumgil/api/test/spawnServer.js';
import { generateSampleInstitutions } from '@baeumgil/dev/sample/generateSampleInstitutions.js';
import { startPreviewServer } from '@baeumgil/dev/scripts/startPreviewServer.js';
import { test as baseTest, expect } from '@playwright/test';
import express from 'express';

import { PREVIEW_DIRECTORY } from './buildPreview.js';

export { expect };

function publishInstitutions(databaseUrl, institutions) {
  return withDatabase(databaseUrl, (pool) =>
    publishDataset(pool, institutions, { shouldAllowRemovals: true }),
  );
}

export const test = baseTest.extend({
  /** Published before the test. Override with `test.use({ dataset: { institutions } })`. */
  dataset: [{ institutions: generateSampleInstitutions() }, { option: true }],

  /** A database that only this test uses. */
  async databaseUrl({ dataset }, use) {
    const { databaseUrl, drop } = await createTestDatabase();
    try {
      await publishInstitutions(databaseUrl, dataset.institutions);
      await use(databaseUrl);
    } finally {
      await drop();
    }
  },

  /** `publishDataset(institutions)` publishes the next version. */
  async publishDataset({ databaseUrl }, use) {
    await use((institutions) => publishInstitutions(databaseUrl, institutions));
  },

  /** `runOperator(args)` resolves to the command's stdout, and fails the test if it fails. */
  async runOperator({ databaseUrl }, use) {
    await use(async (args) => {
      const { exitCode, stdout, stderr } = await runOperator(args, { databaseUrl });
      expect(exitCode, stderr).toBe(0);
      return stdout;
    });
  },

  /** A running server process. After `stop()`, `start()` serves on the same port again. */
  async apiServer({ databaseUrl }, use) {
    let server = await spawnServer({ databaseUrl });
    const { port } = server;
    await use({
      port,
      stop: () => server.stop(),
      async start() {
        server = await spawnServer({ databaseUrl, port });
      },
    });
    await server.kill();
  },

  /** Makes `page.goto('/')` open the app, connected to `apiServer`. */
  async baseURL({ apiServer }, use) {
    const previewServer = await startPreviewServer({
      port: 0,
      apiPort: apiServer.port,
      appMiddleware: express.static(PREVIEW_DIRECTORY),
    });
    await use(previewServer.url);
    previewServer.close();
  },
});
