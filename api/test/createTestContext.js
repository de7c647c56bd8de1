import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openDatabase } from '../repositories/database.js';
import { startServer } from '../startServer.js';
import { createTestClient } from './createTestClient.js';
import { createTestDatabase } from './createTestDatabase.js';
import { runOperator } from './runOperator.js';
import { spawnServer } from './spawnServer.js';

/** Creates a migrated database with a pool. `dispose` removes it and whatever was started on it. */
export async function createTestContext() {
  const database = await createTestDatabase();
  const { databaseUrl } = database;
  const pool = await openDatabase(databaseUrl);
  const cleanupTasks = [() => pool.end()];

  return {
    database,
    pool,
    runOperator: (...commandArguments) => runOperator(commandArguments, { databaseUrl }),

    async startServer(config) {
      const server = await startServer({ databaseUrl, port: 0, logLevel: 'silent', ...config });
      cleanupTasks.push(server.close);
      return { ...server, ...createTestClient(server.port) };
    },

    async spawnServer(options) {
      const server = await spawnServer({ databaseUrl, ...options });
      cleanupTasks.push(server.kill);
      return { ...server, ...createTestClient(server.port) };
    },

    /** Returns the path of the new file. */
    async writeTemporaryFile(fileName, content) {
      const directory = await mkdtemp(path.join(tmpdir(), 'baeumgil-test-'));
      cleanupTasks.push(() => rm(directory, { recursive: true }));
      await writeFile(path.join(directory, fileName), content);
      return path.join(directory, fileName);
    },

    async dispose() {
      await Promise.all(cleanupTasks.map((cleanUp) => cleanUp()));
      await database.drop();
    },
  };
}

/** Returns a test context that is disposed of when `testCase` (of node:test) ends. */
export async function setUpTestContext(testCase) {
  const context = await createTestContext();
  testCase.after(context.dispose);
  return context;
}
