import { readServerConfig } from './config.js';
import { reportFatalError } from './reportFatalError.js';
import { startServer } from './startServer.js';

try {
  const server = await startServer(readServerConfig(process.env));
  process.on('SIGTERM', server.close);
  process.on('SIGINT', server.close);
} catch (error) {
  reportFatalError(error);
}
