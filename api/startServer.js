import defaults from 'lodash/defaults.js';
import once from 'lodash/once.js';

import { DEFAULT_CONFIG } from './config.js';
import { createApp } from './createApp.js';
import { createDatasetCache } from './datasets/createDatasetCache.js';
import { closeHttpServer, createHttpServer, listenOnPort } from './httpServer.js';
import { createLogger } from './logging.js';
import { createNoticeFeed } from './notices/createNoticeFeed.js';
import { DATABASE_TIMEOUT_MS, openDatabase } from './repositories/database.js';
import { listenForChanges } from './repositories/listenForChanges.js';
import { createRouter } from './routes/createRouter.js';

/**
 * Applies migrations, loads the published data and serves it. `config` needs `databaseUrl`; see
 * DEFAULT_CONFIG for the rest. `close` answers the waiting polls and ends every connection.
 */
export async function startServer(config) {
  const { databaseUrl, port, logLevel, ...appConfig } = defaults({}, config, DEFAULT_CONFIG);
  const logger = createLogger(logLevel);
  const pool = await openDatabase(databaseUrl, { queryTimeoutMs: DATABASE_TIMEOUT_MS });
  const datasetCache = createDatasetCache(pool);
  const noticeFeed = createNoticeFeed({ pool, isListening: () => listener.isListening() });
  const refreshCaches = () => Promise.all([datasetCache.refresh(), noticeFeed.refresh()]);
  const router = createRouter({ pool, datasetCache, noticeFeed });
  const app = createApp({ ...appConfig, router, logger });
  const server = createHttpServer(app);
  const listener = listenForChanges({ databaseUrl, onChange: refreshCaches, logger });

  const close = once(async () => {
    noticeFeed.close();
    await Promise.all([closeHttpServer(server), listener.close()]);
    await pool.end();
  });

  try {
    await refreshCaches();
    await listenOnPort(server, port);
  } catch (error) {
    await close();
    throw error;
  }
  const boundPort = server.address().port;
  logger.info({ port: boundPort }, 'Server listening');
  return { port: boundPort, close };
}
