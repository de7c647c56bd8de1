// `npm run dev`: prepares the database and the map, then serves the API, the phone and the preview.
import { reportFatalError } from '@baeumgil/api/reportFatalError.js';
import { withDatabase } from '@baeumgil/api/repositories/database.js';
import { startServer } from '@baeumgil/api/startServer.js';
import { createProxyMiddleware } from 'http-proxy-middleware';

import { ensureMapAsset } from '../sample/map/ensureMapAsset.js';
import { assertPortsAvailable } from './assertPortsAvailable.js';
import { ensureDatabase } from './ensureDatabase.js';
import { readDevelopmentSettings } from './readDevelopmentSettings.js';
import { runMetroServers } from './runMetroServers.js';
import { seedDatabase } from './seedDatabase.js';
import { startPreviewServer } from './startPreviewServer.js';

async function prepareData({ serverConfig: { databaseUrl }, dataDirectory }) {
  await ensureDatabase(databaseUrl);
  await withDatabase(databaseUrl, (pool) =>
    seedDatabase(pool, { dataDirectory, log: console.log }),
  );
  await ensureMapAsset({ dataDirectory });
}

async function runServers({ serverConfig, ports, lanHost }) {
  const apiUrl = `http://${lanHost}:${ports.PORT}`;
  const apiServer = await startServer(serverConfig);
  let previewServer;
  try {
    previewServer = await startPreviewServer({
      port: ports.PREVIEW_PORT,
      apiPort: ports.PORT,
      appMiddleware: createProxyMiddleware({
        target: `http://127.0.0.1:${ports.PREVIEW_METRO_PORT}`,
        ws: true,
      }),
    });
    const summary = `
Baeumgil is running. Ctrl-C stops it.
  Browser preview  ${previewServer.url}
  API              ${apiUrl}
  Metro (phone)    http://${lanHost}:${ports.METRO_PORT}
`;
    await runMetroServers({
      phonePort: ports.METRO_PORT,
      previewPort: ports.PREVIEW_METRO_PORT,
      apiUrl,
      onReady: () => console.log(summary),
    });
  } finally {
    previewServer?.close();
    await apiServer.close();
  }
}

try {
  const settings = readDevelopmentSettings(process.env);
  await assertPortsAvailable(settings.ports);
  await prepareData(settings);
  await runServers(settings);
} catch (error) {
  reportFatalError(error);
}
