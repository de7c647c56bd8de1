import { once as waitForEvent } from 'node:events';
import { createServer } from 'node:http';

import defaults from 'lodash/defaults.js';
import once from 'lodash/once.js';

import { DEFAULT_CONFIG } from './config.js';
import { createApp } from './createApp.js';
import { createDatasetCache } from './datasets/createDatasetCache.js';
import { createLogger } from './logging.js';
import { createNoticeFeed } from './notices/createNoticeFeed.js';
import { OperatorError } from './OperatorError.js';
import { DATABASE_TIMEOUT_MS, openDatabase } from './repositories/database.js';
import { listenForChanges } from './repositories/listenForChanges.js';
import { createRouter } from './routes/createRouter.js';

/** Above the 60 s idle timeout of common proxies, so that the proxy closes a connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Below the 10 s after which container runtimes send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 5000;

const IDLE_CHECK_INTERVAL_MS = 50;

async function listenOnPort(server, port) {
  try {
    await waitForEvent(server.listen(port), 'listening');
  } catch (error) {
    throw new OperatorError(`Cannot listen on PORT ${port} (${error.code}).`);
  }
}

async function closeHttpServer(server) {
  // `close` ends only the connections that are idle now, not those that become idle later.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(idleTimer);
  clearTimeout(shutdownTimer);
}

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
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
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
