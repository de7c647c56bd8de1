import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';

import { assertPortsAvailable } from '../assertPortsAvailable.js';

test('accepts a free port', async () => {
  await assert.doesNotReject(assertPortsAvailable({ PORT: 0 }));
});

test('names the variable of a port that is in use', async (context) => {
  const server = createServer().listen(0);
  context.after(() => server.close());
  await once(server, 'listening');
  const { port } = server.address();

  await assert.rejects(assertPortsAvailable({ PORT: 0, METRO_PORT: port }), {
    message: `Port ${port} is unavailable (EADDRINUSE). Free it or set METRO_PORT in .env.`,
  });
});
