import { once } from 'node:events';
import path from 'node:path';

import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

import { MOBILE_DIRECTORY } from './paths.js';

/**
 * Serves the browser preview, the API (`/api`) and the map files (`/map`) from one loopback origin,
 * because the API sends no CORS headers. `appMiddleware` handles every other path.
 */
export async function startPreviewServer({ port, apiPort, appMiddleware }) {
  const server = express()
    .use('/api', createProxyMiddleware({ target: `http://127.0.0.1:${apiPort}` }))
    .use('/map', express.static(path.join(MOBILE_DIRECTORY, 'assets/map'), { fallthrough: false }))
    .use(appMiddleware)
    .listen(port, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
