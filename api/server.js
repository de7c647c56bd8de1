import { readServerConfig } from './config.js';
import { reportFatalError } from './reportFatalError.js';
import { startServer } from './startServer.js';

/** A half-open database connection never closes and would keep the process alive. */
const FORCED_EXIT_DELAY_MS = 8000;

function shutDownServer(server) {
  setTimeout(() => process.exit(), FORCED_EXIT_DELAY_MS).unref();
  server.close().catch(reportFatalError);
}

try {
  const server = await startServer(readServerConfig(process.env));
  process.on('SIGTERM', () => shutDownServer(server));
  process.on('SIGINT', () => shutDownServer(server));
} catch (error) {
  reportFatalError(error);
}
