import { setTimeout as delay } from 'node:timers/promises';

import noop from 'lodash/noop.js';
import pg from 'pg';

import { DATABASE_TIMEOUT_MS, pingDatabase } from './database.js';

export const LISTENER_APPLICATION_NAME = 'baeumgil-listener';

/** An instance has one such connection, so a fixed short delay cannot overload PostgreSQL. */
const RECONNECT_DELAY_MS = 500;

/** Detects a half-open connection, and a restore from a backup, which sends no notification. */
const HEARTBEAT_INTERVAL_MS = 10_000;

/**
 * Calls the async `onChange` after each notification, each (re)connection and each heartbeat.
 * A lost connection or a rejected `onChange` causes a reconnection, so no change is missed.
 */
export function listenForChanges({ databaseUrl, onChange, logger }) {
  let status = 'connecting';
  let isClosed = false;
  let connectionController;

  async function listenUntilAborted(client, controller) {
    const abort = (error) => controller.abort(error);
    client.on('error', abort);
    client.on('notification', () => onChange().catch(abort));
    await client.connect();
    await client.query('LISTEN baeumgil_changes');
    await onChange();
    status = 'listening';
    logger.info('Listening for database changes');
    for (;;) {
      await delay(HEARTBEAT_INTERVAL_MS, undefined, { signal: controller.signal });
      await pingDatabase(client);
      await onChange();
    }
  }

  async function reconnectUntilClosed() {
    while (!isClosed) {
      connectionController = new AbortController();
      const client = new pg.Client({
        connectionString: databaseUrl,
        application_name: LISTENER_APPLICATION_NAME,
        connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
        query_timeout: DATABASE_TIMEOUT_MS,
      });
      try {
        await listenUntilAborted(client, connectionController);
      } catch (error) {
        if (!isClosed && status !== 'reconnecting') {
          logger.warn({ err: error.cause ?? error }, 'Database listener failed; reconnecting');
        }
        status = 'reconnecting';
      }
      // Not awaited: a half-open connection never confirms the end.
      client.end().catch(noop);
      if (!isClosed) await delay(RECONNECT_DELAY_MS);
    }
  }

  const completion = reconnectUntilClosed();

  return {
    isListening: () => status === 'listening',
    async close() {
      isClosed = true;
      connectionController.abort();
      await completion;
    },
  };
}
